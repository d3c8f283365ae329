import type { ReactElement } from 'react';

import { SheetScreen } from '../../common/screen/sheet-screen';

export function ShareHelpSheet(): ReactElement {
  return <SheetScreen title="Share help">{null}</SheetScreen>;
}
