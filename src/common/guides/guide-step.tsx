import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Step } from '../../content/schemas';
import { splitStepText } from '../../domain/step-text';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, TONE_COLORS, useColors, useIsLargeText, type Tone } from '../../ui/theme';
import { Illustration } from '../illustration';

const NUMBER_SIZE = 32;

interface GuideStepProps {
  step: Step;
  tone: Tone;
  /** Controls below the text and the illustration. */
  children?: ReactNode;
}

export function GuideStep({ step, tone, children }: GuideStepProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const { action, explanation } = splitStepText(step.text);
  return (
    <View style={isLargeText ? styles.stackedStep : styles.step}>
      <View style={[styles.number, { backgroundColor: colors[background] }]}>
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.2}>
          {step.order}
        </Text>
      </View>
      <Column gap={10} isFlexible={!isLargeText} style={styles.content}>
        <Text variant="step">
          <Text variant="step" isStrong>
            {action}
          </Text>
          {explanation && ` ${explanation}`}
        </Text>
        {step.imageAsset ? <Illustration name={step.imageAsset} style={styles.image} /> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  stackedStep: { gap: 4 },
  number: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    paddingHorizontal: 6,
    borderRadius: NUMBER_SIZE / 2,
  },
  content: { paddingTop: 3 },
  image: { borderRadius: RADIUS.control },
});
