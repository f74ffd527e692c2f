import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../common';

/** Slides in and is spoken on mount. `name` is a challenge step, `checking` or `passed`. */
export function ChallengePrompt({ name }) {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacingScale.lg }],
  }));

  useEffect(() => progress.set(withTiming(1)), [progress]);
  useAnnouncement(t(`face.prompts.${name}.cue`));

  return (
    <Animated.View style={[styles.prompt, entranceStyle]}>
      <Text role="heading" variant="title" centered>
        {t(`face.prompts.${name}.title`)}
      </Text>
      <Text centered>{t(`face.prompts.${name}.message`)}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6, marginTop: spacingScale.sm, marginBottom: spacingScale.xs },
});
