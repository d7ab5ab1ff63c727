// The native view of react-native-pdf. It really opens the file at its path, with pdf-lib.
import { PDFDict, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import fs from 'node:fs';
import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import { View } from 'react-native';

interface NativeView {
  setPage(page: number): void;
}

interface Props {
  ref: Ref<NativeView>;
  path: string;
  page: number;
  password: string;
  onChange(event: { nativeEvent: { message: string } }): void;
}

const isIos = process.env.EXPO_OS === 'ios';

/** For an outline with one entry a page. iOS gives the index as text. */
function contentsOf(pdf: PDFDocument) {
  const next = (item: PDFDict | undefined, key: string) =>
    item?.lookupMaybe(PDFName.of(key), PDFDict);
  const contents = [];
  for (let item = next(next(pdf.catalog, 'Outlines'), 'First'); item; item = next(item, 'Next')) {
    const title = item.lookup(PDFName.of('Title'), PDFHexString).decodeText();
    const index: number = contents.length;
    contents.push({
      title,
      children: [],
      pageIdx: isIos ? `${index}` : index,
    });
  }
  return contents;
}

async function messagesFor({ path, page, password }: Props): Promise<string[]> {
  try {
    const pdf = await PDFDocument.load(new Uint8Array(fs.readFileSync(path)), { password });
    const pages = pdf.getPageCount();
    const contents = password ? [] : contentsOf(pdf);
    const messages = [
      `loadComplete|${pages}|595|842|${JSON.stringify(contents)}`,
      `pageChanged|${Math.min(page, pages)}|${pages}`,
    ];
    // PDFKit promises no order, so iOS gets the other one.
    return isIos ? messages.reverse() : messages;
  } catch (error) {
    return /password|encrypted/i.test(String(error))
      ? ['error|Password required or incorrect password.']
      : [`error|Load pdf failed. path=${path}`];
  }
}

function NativePdf({ ref, ...props }: Props) {
  const send = (message: string) => props.onChange({ nativeEvent: { message } });
  const [askedPage, setAskedPage] = useState(props.page);
  function setPage(page: number) {
    setAskedPage(page);
    setImmediate(() => send(`pageChanged|${page}|0`));
  }
  useImperativeHandle(ref, () => ({ setPage }));
  // iOS applies again, at every resize, the props that were not the defaults on mounting.
  const onLayout = () => isIos && props.page !== 1 && send(`pageChanged|${askedPage}|0`);
  const load = useEffectEvent(() => messagesFor({ ref, ...props }));
  const onMessage = useEffectEvent(send);
  // As on iOS, a new password alone does not open the file again.
  useEffect(() => {
    let shown = true;
    void load().then((messages) => shown && messages.forEach((message) => onMessage(message)));
    return () => void (shown = false);
  }, [props.path]);
  return createElement(View, { ...props, ...{ askedPage }, onLayout, testID: 'native-pdf' });
}

export const nativePdf = {
  __esModule: true,
  default: NativePdf,
  Commands: { setNativePage: (view: NativeView, page: number) => view.setPage(page) },
};
