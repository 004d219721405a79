import type {BusinessOutcome} from '@seamlane/contract/accounts';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/form/Checkbox';
import {QueryView} from '../../../components/QueryView';
import {SectionTitle} from '../../../components/SectionTitle';
import {RowsSkeleton} from '../../../components/Skeleton';
import {useListMembersQuery} from '../../../services/teamApi';

interface BusinessOutcomeChoiceProps {
  outcome: BusinessOutcome | undefined;
  onChange: (outcome: BusinessOutcome) => void;
}

/** A leaving owner's choice between a successor and closing the business. */
export function BusinessOutcomeChoice({outcome, onChange}: BusinessOutcomeChoiceProps) {
  const {t} = useTranslation('settings');
  const members = useListMembersQuery();
  return (
    <>
      <SectionTitle title={t('yourBusiness')} />
      <QueryView query={members} skeleton={<RowsSkeleton rowCount={2} />}>
        {({items}) => (
          <Card>
            {items
              .filter(member => member.role === 'member' && member.inviteStatus === 'active')
              .map(({id: memberId, name, email}) => (
                <Checkbox
                  key={memberId}
                  role="radio"
                  label={t('transferTo', {name})}
                  detail={t('transferDetail', {email})}
                  isChecked={outcome?.kind === 'transfer' && outcome.memberId === memberId}
                  onChange={() => onChange({kind: 'transfer', memberId})}
                />
              ))}
            <Checkbox
              role="radio"
              label={t('closeBusiness')}
              detail={t('closeDetail')}
              isChecked={outcome?.kind === 'close'}
              onChange={() => onChange({kind: 'close'})}
            />
          </Card>
        )}
      </QueryView>
    </>
  );
}
