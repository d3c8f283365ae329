import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

const ABOUT_ENTRIES = [
  {
    title: 'Guides',
    text: 'The content is model-written: an AI model wrote it from the guidelines that each guide cites. It has not been reviewed by a clinician.',
  },
  {
    title: 'Emergency numbers',
    text: 'ITU-T E.129, Wikipedia contributors (CC BY-SA), libphonenumber (Apache 2.0) and GOV.UK (Open Government Licence). No number was test-dialled, so check locally before you set out.',
  },
  {
    title: 'True north',
    text: 'World Magnetic Model 2025 (WMM2025), by NOAA NCEI and the British Geological Survey.',
  },
  {
    title: 'Fonts and icons',
    text: 'Inter by Rasmus Andersson and Barlow by Jeremy Tribby (SIL Open Font License). Lucide icons (ISC License).',
  },
];

export function AboutSection(): ReactElement {
  const version = (
    <Text variant="caption" color="textMuted">
      Version {Constants.expoConfig?.version}
    </Text>
  );
  return (
    <Column gap={10}>
      <SectionHeader title="About" action={version} />
      <Card>
        <Column gap={14}>
          {ABOUT_ENTRIES.map(({ title, text }) => (
            <Column key={title} gap={2}>
              <Text isStrong>{title}</Text>
              <Text variant="caption" color="textMuted">
                {text}
              </Text>
            </Column>
          ))}
        </Column>
      </Card>
    </Column>
  );
}
