import {Badge} from '@mantine/core';
import type {BusinessStatus} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';

const STATUS_COLORS: Record<BusinessStatus, string> = {
  draft: 'neutral',
  pending_review: 'warning',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
};

export function BusinessStatusBadge({status}: {status: BusinessStatus}) {
  const {t} = useTranslation('labels');
  return <Badge color={STATUS_COLORS[status]}>{t(`businessStatus.${status}`)}</Badge>;
}
