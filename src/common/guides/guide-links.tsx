import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { findGuide } from '../../content/library';
import type { Guide } from '../../content/schemas';
import { useServices } from '../../services/services-context';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { GuideRow } from './guide-row';

function getHostName(url: string): string | undefined {
  return /^https:\/\/(?:www\.)?([^/]+)/.exec(url)?.[1];
}

/** The related guides and the sources at the end of a guide. */
export function GuideLinks({ guide }: { guide: Guide }): ReactElement {
  const { links, toasts } = useServices();
  const relatedGuides = guide.relatedGuideIds.flatMap((guideId) => findGuide(guideId) ?? []);

  async function openSource(url: string): Promise<void> {
    if ((await links.getConnectivity()) === 'offline') toasts.showToast('Link needs internet');
    else if ((await links.openUrl(url)) === 'failed') toasts.showToast('Link did not open');
  }

  return (
    <>
      {relatedGuides.length > 0 && (
        <Column gap={8}>
          <SectionHeader title="Related guides" />
          <ListGroup>
            {relatedGuides.map((relatedGuide) => (
              <GuideRow key={relatedGuide.id} guide={relatedGuide} />
            ))}
          </ListGroup>
        </Column>
      )}
      {guide.sources.length > 0 && (
        <Column gap={8}>
          <SectionHeader title="Sources" />
          <ListGroup>
            {guide.sources.map(({ title, url }) => (
              <ListRow
                key={url}
                role="link"
                title={title}
                subtitle={getHostName(url)}
                trailingIcon={ExternalLink}
                onPress={() => openSource(url)}
              />
            ))}
          </ListGroup>
        </Column>
      )}
    </>
  );
}
