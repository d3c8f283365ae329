import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { StorageFullError } from '../../services/storage-full-error';
import { Banner } from '../../ui/banner';

interface SaveErrorBannerProps {
  /** What failed: "The contact was not saved". */
  title: string;
  /** Renders nothing for `null`. */
  error: unknown;
  children?: ReactNode;
}

export function SaveErrorBanner(props: SaveErrorBannerProps): ReactElement | null {
  if (props.error === null) return null;
  const message =
    props.error instanceof StorageFullError
      ? "Your phone's storage is full. Free some space, then try again."
      : 'The app could not write to its storage. Try again.';
  return (
    <Banner tone="red" icon={CircleAlert} title={props.title} message={message} isAlert>
      {props.children}
    </Banner>
  );
}
