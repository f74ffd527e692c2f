import { getCommandOutcome } from '@tenlo/domain/commands';
import { isControllable } from '@tenlo/domain/devices';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { getDeviceName } from '../../utils/getDeviceName';
import { Icon, ListRow, Text } from '../common';
import { StatusTag } from '../device/StatusTag';

const IMEI_SUFFIX_LENGTH = 4;
// The longest `customerRef` that shares a line with the IMEI.
const MAX_INLINE_REF_LENGTH = 10;

const COMMAND_MARKERS = {
  pending: { icon: 'time', color: 'warning' },
  failed: { icon: 'alert-circle', color: 'danger' },
  expired: { icon: 'alert-circle', color: 'danger' },
};

/** Each search and the cache have their own copy of a device, so the content compares primitives. */
export function DeviceRow({ device, onPress }) {
  const takesCommands = isControllable(device.status);
  const command = takesCommands ? device.lastStatusCommand : null;
  return (
    <DeviceRowContent
      id={device.id}
      name={getDeviceName(device)}
      customerRef={device.customerRef}
      imei={device.imei}
      status={device.status}
      needsConnection={takesCommands && !device.connectedAt}
      commandType={command?.type}
      commandOutcome={command && getCommandOutcome(command)}
      onPress={onPress}
    />
  );
}

function listMarkers({ needsConnection, commandType, commandOutcome }, t) {
  const markers = [];
  if (needsConnection) {
    markers.push({ icon: 'unlink', color: 'warning', label: t('inventory.notConnected') });
  }
  if (commandOutcome in COMMAND_MARKERS) {
    const label = t(`commands.${commandType}.outcomes.${commandOutcome}`);
    markers.push({ ...COMMAND_MARKERS[commandOutcome], label });
  }
  return markers;
}

const DeviceRowContent = memo(function DeviceRowContent(props) {
  const { id, name, customerRef, imei, status, onPress } = props;
  const { t } = useTranslation();
  const { fitsTagColumn, hasTile, isStacked } = useRowLayout();
  const hasLongRef = customerRef.length > MAX_INLINE_REF_LENGTH;
  const hasTagColumn = fitsTagColumn || (hasLongRef && !isStacked);
  const tag = <StatusTag status={status} />;

  // Without an aria-label, a screen reader reads all of the row's text.
  return (
    <ListRow
      aria-label={undefined}
      title={name}
      numberOfLines={2}
      icon={hasTile && 'phone-portrait-outline'}
      tag={!hasTagColumn && tag}
      trailing={hasTagColumn && tag}
      onPress={() => onPress(id)}
    >
      <Identifiers customerRef={customerRef} imei={imei} isStacked={isStacked || hasLongRef} />
      {listMarkers(props, t).map(({ icon, color, label }) => (
        <View key={icon} style={styles.marker}>
          <Icon name={icon} size={13} color={color} />
          <Text variant="tag" color={color} style={styles.shrinking}>
            {label}
          </Text>
        </View>
      ))}
    </ListRow>
  );
});

/** A long `customerRef` loses its middle, and the IMEI's digits always stay whole. */
function Identifiers({ customerRef, imei, isStacked }) {
  return (
    <View style={!isStacked && styles.identifiers}>
      <Text variant="meta" numberOfLines={1} ellipsizeMode="middle" style={styles.shrinking}>
        {customerRef}
      </Text>
      <Text variant="meta" style={styles.imei}>
        {!isStacked && '· '}IMEI …{imei.slice(-IMEI_SUFFIX_LENGTH)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identifiers: { flexDirection: 'row', gap: 3 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs, marginTop: 3 },
  shrinking: { flexShrink: 1 },
  imei: { flexShrink: 0 },
});
