import { useDeferredValue, type ReactElement } from 'react';

import { GuideRow } from '../../../common/guides/guide-row';
import { SEVERITY_APPEARANCES } from '../../../common/guides/severity';
import { FIRST_AID_GUIDES } from '../../../content/library';
import { SEVERITIES, type FirstAidGuide, type Severity } from '../../../content/schemas';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';

const FIRST_SCREEN_GUIDES = FIRST_AID_GUIDES.slice(0, 8);

interface SeveritySectionProps {
  severity: Severity;
  guides: FirstAidGuide[];
}

function SeveritySection({ severity, guides }: SeveritySectionProps): ReactElement | null {
  const { label, description, tone, icon } = SEVERITY_APPEARANCES[severity];
  if (guides.length === 0) return null;
  return (
    <Column gap={10}>
      <Row isSpread>
        <Tag label={label} tone={tone} icon={icon} isHeading />
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Row>
      <ListGroup>
        {guides.map((guide) => (
          <GuideRow key={guide.id} guide={guide} />
        ))}
      </ListGroup>
    </Column>
  );
}

export function SeveritySections(): ReactElement {
  // The first render has one screen of rows; an interruptible render adds the rest.
  const guides = useDeferredValue(FIRST_AID_GUIDES, FIRST_SCREEN_GUIDES);
  return (
    <Column gap={20}>
      {SEVERITIES.map((severity) => (
        <SeveritySection
          key={severity}
          severity={severity}
          guides={guides.filter((guide) => guide.severity === severity)}
        />
      ))}
    </Column>
  );
}
