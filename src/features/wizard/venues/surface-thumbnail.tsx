import { StyleSheet } from 'react-native';

import type { Surface } from '@/api';
import { CourtArtwork } from '@/components/volleyball';
import { radii } from '@/theme';

export function SurfaceThumbnail({ surface }: { surface: Surface }) {
  return <CourtArtwork surface={surface} height={44} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 56, borderRadius: radii.inner } });
