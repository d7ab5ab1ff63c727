import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Layer } from './Layer';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';

interface Props {
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
  /** Fields. With them, a press outside does not close the dialog, so nothing typed is lost. */
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, message, confirm, cancelLabel, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Layer
      label={title}
      onClose={onClose}
      onOutside={Children.toArray(children).length > 0 ? Keyboard.dismiss : onClose}
      style={styles.centred}
    >
      <View style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          {children}
          <View style={styles.buttons}>
            <Button
              kind="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
              style={styles.button}
            />
            <Button {...confirm} style={styles.button} />
          </View>
        </ScrollView>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles((palette) => ({
  centred: { alignItems: 'center', justifyContent: 'center', padding: metrics.gutter },
  card: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  content: { gap: 12, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
}));
