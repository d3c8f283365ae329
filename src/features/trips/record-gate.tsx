import { useState, type ReactElement } from 'react';

import { DatabaseFallback } from '../../common/database-gate';
import { DetailScreen } from '../../common/screen/detail-screen';
import { NotFoundScreen } from '../../common/screen/not-found-screen';
import { SheetScreen } from '../../common/screen/sheet-screen';

interface RecordGateProps<Data> {
  query: { data: Data | null | undefined; isError: boolean };
  /** Draws the loading and error states as a sheet. */
  sheetTitle?: string;
  children: (data: Data) => ReactElement;
}

/**
 * A whole screen for one record, with its loading, error and not-found states. A record that the
 * screen deletes stays rendered during the closing transition.
 */
export function RecordGate<Data>({
  query,
  sheetTitle,
  children,
}: RecordGateProps<Data>): ReactElement {
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);

  const data = query.data ?? lastData;
  if (data) return children(data);
  if (query.data === null) return <NotFoundScreen />;
  const fallback = <DatabaseFallback query={query} />;
  if (sheetTitle) return <SheetScreen title={sheetTitle}>{fallback}</SheetScreen>;
  return <DetailScreen>{fallback}</DetailScreen>;
}
