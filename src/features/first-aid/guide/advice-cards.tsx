import Ban from 'lucide-react-native/icons/ban';
import Mountain from 'lucide-react-native/icons/mountain';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FirstAidGuide } from '../../../content/schemas';
import { Card } from '../../../ui/card';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TONE_COLORS, type Tone } from '../../../ui/theme';

const DECISION_LABELS: Record<FirstAidGuide['farFromHelp']['decision'], string> = {
  stay: 'Treat it where you are',
  walkOut: 'Leave for medical care',
  descend: 'Go down now, carrying them if needed',
  sendForHelp: 'Bring rescuers to you',
};

function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap={6} role="list">
      {items.map((item) => (
        <Row key={item} role="listitem" style={styles.item}>
          <Text aria-hidden style={styles.bullet} isCentered>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface AdviceCardProps {
  title: string;
  icon: IconComponent;
  tone: Tone;
  children: ReactNode;
}

function AdviceCard({ title, icon, tone, children }: AdviceCardProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Card background={background}>
      <Row>
        <Icon icon={icon} color={foreground} />
        <Text variant="heading" role="heading" color={foreground}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

interface GuideProps {
  guide: FirstAidGuide;
}

export function DoNotCard({ guide }: GuideProps): ReactElement {
  return (
    <AdviceCard title="Do not" icon={Ban} tone="red">
      <BulletList items={guide.avoid} />
    </AdviceCard>
  );
}

export function GetHelpCard({ guide }: GuideProps): ReactElement {
  return (
    <AdviceCard title="Get help now if" icon={Siren} tone="amber">
      <BulletList items={guide.getHelpIf} />
    </AdviceCard>
  );
}

export function FarFromHelpCard({ guide }: GuideProps): ReactElement {
  const { decision, advice, monitor } = guide.farFromHelp;
  return (
    <AdviceCard title="If help is far away" icon={Mountain} tone="green">
      <Column gap={2}>
        <Text isStrong>{DECISION_LABELS[decision]}</Text>
        <Text>{advice}</Text>
      </Column>
      <Column gap={4}>
        <Text isStrong>Keep checking</Text>
        <BulletList items={monitor} />
      </Column>
    </AdviceCard>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { minWidth: 20, flexShrink: 0 },
});
