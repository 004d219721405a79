import {Button, Card, Group, Stack, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {offerMessageSchema, offerRoutes} from '@seamlane/contract/offers';
import type {OfficeThread} from '@seamlane/contract/orders';
import {IconPlayerPause} from '@tabler/icons-react';
import {takeRightWhile} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';

export function AnswerForm({thread: {threadId, exchange}}: {thread: OfficeThread}) {
  const {t} = useTranslation('orders');
  const form = useSchemaForm(offerMessageSchema, {text: ''});
  const answerQuestion = useRouteMutation(offerRoutes.answerQuestion);
  const pendingQuestions = takeRightWhile(exchange, entry => entry.kind !== 'answer').filter(
    entry => entry.kind === 'question',
  );

  async function sendAnswer(body: {text: string}) {
    await answerQuestion.mutateAsync({params: {threadId}, body});
    form.reset();
  }

  return (
    <Card padding="md" bd="1px solid var(--mantine-color-warning-text)">
      <Form form={form} onSubmit={sendAnswer}>
        <Stack gap="xs">
          <Group gap={6} c="warning">
            <IconPlayerPause aria-hidden size={16} />
            <Text size="sm" fw={700}>
              {t('questionPending')}
            </Text>
          </Group>
          {pendingQuestions.map(({seq, text}) => (
            <Text key={seq} style={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
              {text}
            </Text>
          ))}
          <TextareaField control={form.control} name="text" label={t('answer')} minRows={2} />
          <FormError control={form.control} />
          <Button type="submit" ml="auto" loading={answerQuestion.isPending}>
            {t('sendAnswer')}
          </Button>
        </Stack>
      </Form>
    </Card>
  );
}
