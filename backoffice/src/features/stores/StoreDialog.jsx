import { isValidPhoneNumber } from '@tenlo/domain/backOffice';
import { formatCoordinates, parseCoordinates } from '@tenlo/domain/coordinates';
import { LIMITS } from '@tenlo/domain/limits';
import { STORE_RADIUS_M } from '@tenlo/domain/presence';
import { storefrontOutline } from 'ionicons/icons';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { FieldRow, TextField } from '../../components/forms/TextField';

/** Edits `store`, or adds a store when there is none. */
export function StoreDialog({ store, onClose }) {
  const { t } = useTranslation();

  function saveStore({ name, coordinates, radiusM, supportPhone }) {
    const body = {
      name,
      ...parseCoordinates(coordinates),
      radiusM: Number(radiusM),
      supportPhone: supportPhone.trim() || null,
    };
    return store
      ? sendRequest('PUT', `/stores/${store.id}`, { body })
      : sendRequest('POST', '/stores', { body });
  }

  return (
    <FormDialog
      icon={storefrontOutline}
      title={t(store ? 'stores.edit' : 'stores.add')}
      description={t('stores.form.description')}
      submitLabel={t(store ? 'common.save' : 'stores.add')}
      successMessageKey={store ? 'common.saved' : 'stores.form.added'}
      defaultValues={{
        name: store?.name ?? '',
        coordinates: store ? formatCoordinates(store) : '',
        radiusM: String(store?.radiusM ?? STORE_RADIUS_M.default),
        supportPhone: store?.supportPhone ?? '',
      }}
      fieldErrors={{ duplicate_entry: { field: 'name', message: 'stores.form.duplicate' } }}
      onSubmit={saveStore}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} maxLength={LIMITS.nameLength} />
      <CoordinatesField />
      <FieldRow>
        <TextField
          name="radiusM"
          label={t('stores.form.radius')}
          hint={t('stores.form.radiusHint', STORE_RADIUS_M)}
          inputMode="numeric"
          errorValues={STORE_RADIUS_M}
          validate={validateRadius}
        />
        <TextField
          isOptional
          name="supportPhone"
          type="tel"
          label={t('stores.supportPhone')}
          hint={t('stores.form.supportPhoneHint')}
          validate={(text) => isValidPhoneNumber(text) || 'validation.phone'}
        />
      </FieldRow>
    </FormDialog>
  );
}

function CoordinatesField() {
  const { t } = useTranslation();
  const { error, lat, lng } = parseCoordinates(useWatch({ name: 'coordinates' }));
  // Naming the hemispheres reveals a lost minus sign.
  const hint = error
    ? t('stores.form.coordinatesHint')
    : [
        t(lat < 0 ? 'stores.form.south' : 'stores.form.north', { degrees: Math.abs(lat) }),
        t(lng < 0 ? 'stores.form.west' : 'stores.form.east', { degrees: Math.abs(lng) }),
      ].join(', ');

  return (
    <TextField
      name="coordinates"
      label={t('stores.form.coordinates')}
      hint={hint}
      spellCheck={false}
      validate={validateCoordinates}
    />
  );
}

function validateCoordinates(text) {
  const { error } = parseCoordinates(text);
  return !error || `validation.coordinates.${error}`;
}

function validateRadius(text) {
  const radiusM = Number(text);
  const isInRange = radiusM >= STORE_RADIUS_M.min && radiusM <= STORE_RADIUS_M.max;
  return (Number.isInteger(radiusM) && isInRange) || 'validation.radius';
}
