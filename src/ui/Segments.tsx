import { ScrollView, View } from 'react-native';
import type { Choices } from './Chip';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';
import { Touch } from './Touch';

type Props<Value> = Choices<Value> & { label: string };

/** A strip with the chosen segment raised. It scrolls when the labels need more room. */
export function Segments<Value>({ label, choices, chosen, onChoose }: Props<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label} style={styles.row}>
          {choices.map((segment) => {
            const selected = segment.value === chosen;
            return (
              <Touch
                key={segment.label}
                role="tab"
                aria-selected={selected}
                onPress={() => onChoose(segment.value)}
                style={styles.segment}
              >
                <View style={[styles.face, selected && styles.raised]}>
                  <Text variant="label" tone={selected ? 'text' : 'secondary'} numberOfLines={1}>
                    {segment.label}
                  </Text>
                </View>
              </Touch>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: {
    marginHorizontal: metrics.gutter,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.scheme === 'dark' ? palette.card : palette.track,
  },
  grow: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 3 },
  segment: {
    flexGrow: 1,
    minHeight: metrics.target,
    paddingVertical: 3,
    borderRadius: 12,
    outlineOffset: -3,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 11,
  },
  raised: {
    backgroundColor: palette.scheme === 'dark' ? palette.tile : palette.card,
    boxShadow: `0 1px 2px ${palette.shadow}`,
  },
}));
