import { ScrollView, View } from 'react-native';
import type { Choices } from './Chip';
import { Text } from './Text';
import { makeStyles, metrics, useWide } from './theme';
import { Touch } from './Touch';

type Props<Value> = Choices<Value> & { label: string };

/** A strip with the chosen segment raised. It scrolls when the labels need more room. */
export function Segments<Value>({ label, choices, chosen, onChoose }: Props<Value>) {
  const styles = useStyles();
  // A mouse cannot drag the strip, so beside the Viewer it takes a second line.
  const wraps = useWide();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal={!wraps}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label} style={[styles.row, wraps && styles.wrapping]}>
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
                  <Text
                    variant="caption"
                    tone={selected ? 'text' : 'secondary'}
                    style={styles.label}
                  >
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
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: metrics.target,
    minHeight: metrics.target,
    paddingVertical: 3,
    borderRadius: 12,
    outlineOffset: -3,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 11,
  },
  label: { fontWeight: '600' },
  raised: {
    backgroundColor: palette.scheme === 'dark' ? palette.tile : palette.card,
    boxShadow: `0 1px 2px ${palette.shadow}`,
  },
}));
