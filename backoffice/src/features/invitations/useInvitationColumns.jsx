import { closeCircleOutline, paperPlaneOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { useInlineWrite } from '../../api/useWrite';
import { ActionMenu } from '../../components/controls/Menu';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Summary } from '../../components/display/Summary';
import { TruncatedText } from '../../components/display/values';
import { useFormatters } from '../../localization/useFormatters';
import { StoreNames } from '../stores/StoreNames';
import { InvitationStatusTag } from './InvitationStatusTag';
import { useDeliveryToast } from './useDeliveryToast';

export function useInvitationColumns(openDialog) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showDeliveryToast = useDeliveryToast();
  const resend = useInlineWrite({
    mutationFn: (id) => sendRequest('POST', `/invitations/${id}/resend`),
    onSuccess: showDeliveryToast,
  });

  function renderActions(invitation) {
    const actions = [
      isResendable(invitation) && {
        label: t('invitations.resend'),
        icon: paperPlaneOutline,
        onSelect: () => resend.mutate(invitation.id),
      },
      invitation.status === 'pending' && {
        label: t('invitations.revoke.action'),
        icon: closeCircleOutline,
        tone: 'danger',
        onSelect: () => openDialog(RevokeDialog, { invitation }),
      },
    ];
    return (
      <ActionMenu
        label={t('common.actionsFor', { name: invitation.email })}
        actions={actions}
        isBusy={resend.isPending && resend.variables === invitation.id}
      />
    );
  }

  return [
    {
      header: t('common.email'),
      width: '42%',
      renderCell: ({ email, roleName }) => (
        <Summary
          title={<TruncatedText>{email}</TruncatedText>}
          detail={t(`roles.names.${roleName}`)}
        />
      ),
    },
    {
      header: t('stores.title'),
      width: '22%',
      renderCell: ({ stores }) => <StoreNames stores={stores} />,
    },
    {
      header: t('invitations.expiresAt'),
      width: '17%',
      renderCell: (invitation) =>
        isResendable(invitation) ? formatDate(invitation.expiresAt) : '—',
    },
    {
      header: t('common.status'),
      width: '18%',
      renderCell: (invitation) => <InvitationStatusTag invitation={invitation} />,
    },
    { header: t('common.actions'), variant: 'actions', renderCell: renderActions },
  ];
}

function isResendable({ status }) {
  return status === 'pending' || status === 'expired';
}

function RevokeDialog({ invitation, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={closeCircleOutline}
      tone="danger"
      title={t('invitations.revoke.title')}
      description={t('invitations.revoke.description', { email: invitation.email })}
      submitLabel={t('invitations.revoke.action')}
      successMessageKey="invitations.revoke.success"
      onSubmit={() => sendRequest('POST', `/invitations/${invitation.id}/revoke`)}
      onClose={onClose}
    />
  );
}
