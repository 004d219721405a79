import {Button, Menu} from '@mantine/core';
import {
  canMoveDueDate,
  canTransitionOrder,
  isOrderInProduction,
  isOrderUnassigned,
  type OfficeOrder,
} from '@seamlane/contract/orders';
import {
  IconBan,
  IconCalendarEvent,
  IconChevronDown,
  IconRepeat,
  IconSend,
  IconSpeakerphone,
  IconUserEdit,
  IconUserMinus,
} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {
  CancelModal,
  ChangeOwnerModal,
  ClarifyModal,
  CloseModal,
  MoveDueDateModal,
  ReleaseModal,
  RepeatModal,
} from './actionModals';
import {OfferModal} from './OfferModal';

const MODALS = {
  offer: OfferModal,
  close: CloseModal,
  clarify: ClarifyModal,
  moveDueDate: MoveDueDateModal,
  changeOwner: ChangeOwnerModal,
  repeat: RepeatModal,
  release: ReleaseModal,
  cancel: CancelModal,
};

function listMenuActions({status, liveOfferCount}: OfficeOrder) {
  const actions = [
    {name: 'clarify', icon: IconSpeakerphone, isAvailable: liveOfferCount > 0},
    {name: 'moveDueDate', icon: IconCalendarEvent, isAvailable: canMoveDueDate(status)},
    {name: 'changeOwner', icon: IconUserEdit, isAvailable: true},
    {name: 'repeat', icon: IconRepeat, isAvailable: true},
    {name: 'release', icon: IconUserMinus, isAvailable: isOrderInProduction(status)},
    {name: 'cancel', icon: IconBan, isAvailable: canTransitionOrder(status, 'cancelled')},
  ] as const;
  return actions.filter(action => action.isAvailable);
}

function getOfferLabelKey({status, liveOfferCount}: OfficeOrder) {
  if (status === 'draft') {
    return 'offerToSuppliers';
  }
  return liveOfferCount > 0 ? 'addSuppliers' : 'offerAgain';
}

export function OrderActions({order}: {order: OfficeOrder}) {
  const {t} = useTranslation(['orders', 'common']);
  const [modalName, setModalName] = useState<keyof typeof MODALS | null>(null);
  const OpenModal = modalName && MODALS[modalName];
  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <Button variant="default" rightSection={<IconChevronDown aria-hidden size={16} />}>
            {t('common:moreActions')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {listMenuActions(order).map(({name, icon: ActionIcon}) => (
            <Menu.Item
              key={name}
              color={name === 'release' || name === 'cancel' ? 'danger' : undefined}
              leftSection={<ActionIcon aria-hidden size={16} />}
              onClick={() => setModalName(name)}>
              {t(name)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {isOrderUnassigned(order.status) && (
        <>
          <Button component={Link} to="edit" variant="default">
            {t('common:edit')}
          </Button>
          <Button
            leftSection={<IconSend aria-hidden size={16} />}
            onClick={() => setModalName('offer')}>
            {t(getOfferLabelKey(order))}
          </Button>
        </>
      )}
      {canTransitionOrder(order.status, 'closed') && (
        <Button onClick={() => setModalName('close')}>{t('close')}</Button>
      )}
      {OpenModal && <OpenModal order={order} onClose={() => setModalName(null)} />}
    </>
  );
}
