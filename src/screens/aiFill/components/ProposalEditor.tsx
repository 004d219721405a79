import {CATEGORIES, SERVICES} from '@seamlane/contract';
import {findSavedWorkMode, type Proposal} from '@seamlane/contract/ai-fill';
import {
  citySchema,
  descriptionSchema,
  legalNameSchema,
  type Profile,
} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {CertificateSheet} from '../../profile/components/CertificateSheet';
import {SiteSheet} from '../../profile/components/SiteSheet';
import {useProposalText} from '../useProposalText';
import {CodesSheet, TextSheet, WorkModeSheet} from './valueSheets';

interface ProposalEditorProps {
  proposal: Proposal;
  profile: Profile;
  onSubmit: (editedProposal: Proposal) => void;
  onClose: () => void;
}

/** Opens the sheet that edits the field of `proposal`. */
export function ProposalEditor({proposal, profile, onSubmit, onClose}: ProposalEditorProps) {
  const {t} = useTranslation('labels');
  const {title} = useProposalText(proposal, profile);

  switch (proposal.field) {
    case 'legalName':
    case 'city':
      return (
        <TextSheet
          title={title}
          schema={proposal.field === 'city' ? citySchema : legalNameSchema}
          value={proposal.value}
          onSubmit={value => onSubmit({...proposal, value})}
          onClose={onClose}
        />
      );
    case 'description':
      return (
        <TextSheet
          isMultiline
          title={title}
          schema={descriptionSchema}
          value={proposal.value.text}
          onSubmit={text => onSubmit({...proposal, value: {...proposal.value, text}})}
          onClose={onClose}
        />
      );
    case 'categories':
      return (
        <CodesSheet
          title={title}
          options={CATEGORIES.map(value => ({value, label: t(`category.${value}`)}))}
          value={proposal.value}
          onSubmit={value => onSubmit({...proposal, value})}
          onClose={onClose}
        />
      );
    case 'services':
      return (
        <CodesSheet
          title={title}
          options={SERVICES.map(value => ({value, label: t(`service.${value}`)}))}
          value={proposal.value}
          onSubmit={value => onSubmit({...proposal, value})}
          onClose={onClose}
        />
      );
    case 'workModes':
      return (
        <WorkModeSheet
          title={title}
          value={proposal.value}
          savedWorkMode={findSavedWorkMode(profile, proposal.value.kind)}
          onSubmit={value => onSubmit({...proposal, value})}
          onClose={onClose}
        />
      );
    case 'certificates':
      return (
        <CertificateSheet
          initialEntry={{...proposal.value, file: proposal.value.file ?? undefined}}
          possibleExpiryDates={proposal.value.ambiguousDates}
          onSubmit={certificate =>
            onSubmit({...proposal, value: {...certificate, ambiguousDates: []}})
          }
          onClose={onClose}
        />
      );
    case 'sites':
      return (
        <SiteSheet
          initialEntry={proposal.value}
          onSubmit={value => onSubmit({...proposal, value})}
          onClose={onClose}
        />
      );
    case 'photos':
      return null;
  }
}
