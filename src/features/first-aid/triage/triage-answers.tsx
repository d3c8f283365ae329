import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openStepMode } from '../../../common/care/open-step-mode';
import { GUIDE_ICONS } from '../../../common/guides/guide-icons';
import {
  listAnswers,
  type TriageAnswer,
  type TriageNode,
  type TriageTarget,
} from '../../../content/triage';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { TouchableCard } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme';

/** A tap within this interval of a new question is the second half of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Each node is its own screen, so that the system's back gesture returns one question. */
function openTarget(target: TriageTarget): void {
  if ('nodeId' in target) return router.navigate(`/triage/${target.nodeId}`);
  // The guide stays below step mode, so that closing step mode shows the earlier steps too.
  router.navigate(`/first-aid/${target.guideId}`);
  if (target.stepOrder) openStepMode(target.guideId, target.stepOrder);
}

function AnswerButtons({ node }: { node: TriageNode }): ReactElement {
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const answers = listAnswers(node);

  function chooseAnswer(target: TriageTarget): void {
    haptics.playEffect('selection');
    openTarget(target);
  }

  if (node.type === 'choice') {
    return (
      <Column gap={8}>
        {answers.map(({ label, icon, target }) => (
          <TouchableCard
            key={label}
            label={label}
            onPress={() => chooseAnswer(target)}
            style={styles.option}
          >
            {icon && !isLargeText && <IconTile icon={GUIDE_ICONS[icon]} tone="green" />}
            <Text variant="step" isStrong>
              {label}
            </Text>
          </TouchableCard>
        ))}
      </Column>
    );
  }

  const [notSureAnswer, otherAnswer] = answers.slice(2);
  const renderButton = ({ label, target }: TriageAnswer): ReactElement => (
    <Button label={label} variant="secondary" onPress={() => chooseAnswer(target)} />
  );
  // Yes and No look alike, because the dangerous one differs between questions. An additional
  // answer goes above them, so that they keep their position from one question to the next.
  return (
    <Column gap={10}>
      {otherAnswer && renderButton(otherAnswer)}
      <Row gap={10}>
        {answers.slice(0, 2).map(({ label, target }) => (
          <TouchableCard
            key={label}
            label={label}
            background="primary"
            onPress={() => chooseAnswer(target)}
            style={styles.mainAnswer}
          >
            <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </TouchableCard>
        ))}
      </Row>
      {notSureAnswer && renderButton(notSureAnswer)}
    </Column>
  );
}

export function TriageAnswers({ node }: { node: TriageNode }): ReactElement {
  const [isAcceptingTaps, setIsAcceptingTaps] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsAcceptingTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Column style={!isAcceptingTaps && styles.ignoringTaps}>
      <AnswerButtons node={node} />
    </Column>
  );
}

const styles = StyleSheet.create({
  ignoringTaps: { pointerEvents: 'none' },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 66, padding: 11 },
  mainAnswer: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 72 },
});
