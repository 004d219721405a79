import {Button, Card, Group, Stack, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {offerMessageSchema, offerRoutes} from '@seamlane/contract/offers';
import type {OfficeThread} from '@seamlane/contract/orders';
import {IconPlayerPause} from '@tabler/icons-react';
import {takeRightWhile} from 'es-toolkit';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';
import {MultilineText} from '../../components/MultilineText';

/** Shown while a question is open, and afterwards for as long as it holds unsent text. */
export function AnswerForm({thread: {threadId, offerState, exchange}}: {thread: OfficeThread}) {
  const {t} = useTranslation(['orders', 'common']);
  const form = useSchemaForm(offerMessageSchema, {text: ''});
  const hasText = useWatch({control: form.control, name: 'text'}) !== '';
  const answerQuestion = useRouteMutation(offerRoutes.answerQuestion);
  // The refresh that this user's own answer causes can arrive before its response.
  const isQuestionOpen = offerState === 'asked' || answerQuestion.isPending;
  const pendingQuestions = takeRightWhile(exchange, entry => entry.kind !== 'answer').filter(
    entry => entry.kind === 'question',
  );
  const {setFocus} = form;

  // Only on mount: a question that arrives later must not take focus from another field.
  useEffect(() => setFocus('text'), [setFocus]);

  async function sendAnswer(body: {text: string}) {
    await answerQuestion.mutateAsync({params: {threadId}, body});
    form.reset();
  }

  if (!isQuestionOpen && !hasText) {
    return null;
  }
  return (
    <Card padding="md" bd="1px solid var(--mantine-color-warning-text)">
      <Form form={form} onSubmit={sendAnswer}>
        <Stack gap="xs">
          <Group gap={6} c="warning">
            {isQuestionOpen && <IconPlayerPause aria-hidden size={16} />}
            <Text size="sm" fw={700}>
              {t(isQuestionOpen ? 'questionPending' : 'questionSettled')}
            </Text>
          </Group>
          {pendingQuestions.map(({seq, text}) => (
            <MultilineText key={seq}>{text}</MultilineText>
          ))}
          <TextareaField control={form.control} name="text" label={t('answer')} minRows={2} />
          <FormError control={form.control} />
          {isQuestionOpen ? (
            <Button type="submit" ml="auto" loading={answerQuestion.isPending}>
              {t('sendAnswer')}
            </Button>
          ) : (
            <Button variant="default" ml="auto" onClick={() => form.reset()}>
              {t('common:discard')}
            </Button>
          )}
        </Stack>
      </Form>
    </Card>
  );
}
