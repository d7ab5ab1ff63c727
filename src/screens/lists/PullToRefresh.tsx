import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../ui/theme';

export function PullToRefresh(props: RefreshControlProps) {
  const { accent, raised } = usePalette();
  return (
    <RefreshControl
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={raised}
      {...props}
    />
  );
}
