import { formatCode } from '@tenlo/domain/codes';
import { buildActivationPayload } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-qr-code';
import { radii, spacingScale } from '../../constants/tokens';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatCountdown } from '../../utils/formatCountdown';
import { Spinner, Text } from '../common';

const QR_SIZES = { regular: 208, compact: 148 };

/** The QR code and the same code to type. While `code` is null, a spinner keeps their space. */
export function ActivationCode({ imei, code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl: serverUrl } = useServices();
  const sizeName = useIsShortWindow() ? 'compact' : 'regular';
  const activationCode = code?.activationCode;

  return (
    <View style={styles.column}>
      <View style={[styles.card, code && styles.quietZone]}>
        {code ? (
          <View accessible role="img" aria-label={t('device.activation.qrLabel')}>
            <QRCode
              value={buildActivationPayload({ serverUrl, imei, activationCode })}
              size={QR_SIZES[sizeName]}
            />
          </View>
        ) : (
          <Spinner size="large" style={styles[sizeName]} />
        )}
      </View>
      <View style={styles.caption}>
        {code && (
          <>
            <Text
              selectable
              centered
              variant="title"
              accessibilityLabel={[...activationCode].join(' ')}
              style={styles.code}
            >
              {formatCode(activationCode)}
            </Text>
            <Countdown deadline={code.deadline} />
          </>
        )}
      </View>
    </View>
  );
}

function Countdown({ deadline }) {
  const { t } = useTranslation();
  const time = formatCountdown(useCountdown(deadline));
  return (
    <Text centered tabular variant="meta">
      {t('device.activation.renewsIn', { time })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { alignItems: 'center', gap: spacingScale.sm },
  card: {
    padding: spacingScale.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  // A scanner needs dark modules on white, in the dark theme too.
  quietZone: { backgroundColor: '#FFFFFF' },
  regular: { width: QR_SIZES.regular, height: QR_SIZES.regular },
  compact: { width: QR_SIZES.compact, height: QR_SIZES.compact },
  caption: { minHeight: 52 },
  code: { letterSpacing: 2 },
}));
