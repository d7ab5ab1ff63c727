import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { Sheet } from '../../ui/Sheet';
import { RowList } from '../lists/RowList';

/** This many rows overfill a tall sheet anyway. */
const mostDrawnAtOnce = 12;

interface Props<Row> extends Omit<ComponentProps<typeof Sheet>, 'tall'> {
  rows?: Row[];
  row(row: Row): ReactElement;
}

/** A sheet with rows below its children. It fits a short list, and draws a long one as it scrolls. */
export function ListSheet<Row extends { id: string }>(props: Props<Row>) {
  const { rows = [], row, children, ...sheet } = props;
  const long = rows.length > mostDrawnAtOnce;
  return (
    <Sheet tall={long} {...sheet}>
      {children}
      {long ? (
        <RowList data={rows} renderItem={({ item }) => row(item)} />
      ) : (
        rows.map((each) => <Fragment key={each.id}>{row(each)}</Fragment>)
      )}
    </Sheet>
  );
}
