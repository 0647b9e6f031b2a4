import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  TIMELINE_SCOPE,
  getAspectRatio,
  getMemoryHref,
  getMemoryLabel,
} from '../../utils/album/memories';
import { getCountry } from '../../utils/countries';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { SPACING } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Icon from '../Icon';
import { useAuthor } from '../memory/useAuthor';
import VoicePlayer from '../memory/VoicePlayer';
import MemoryPreview from './MemoryPreview';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;

function TimelineCard({ memory }) {
  const author = useAuthor(memory.authorId);
  const isVoice = memory.kind === 'voice';
  const aspectRatio = getAspectRatio(memory, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <Card style={styles.card}>
      {isVoice && <VoicePlayer key={memory.id} memory={memory} style={styles.voicePlayer} />}
      <AppPressable
        aria-label={getMemoryLabel(memory, author.name)}
        onPress={() => router.navigate(getMemoryHref(memory, TIMELINE_SCOPE))}
      >
        {!isVoice && (
          <MemoryPreview memory={memory} badgeInset={SPACING.md} style={{ aspectRatio }} />
        )}
        <View style={styles.footer}>
          <Avatar person={author.person} color={author.color} />
          <View style={styles.text}>
            <AppText variant="bodyBold" numberOfLines={2}>
              {memory.caption ?? KIND_LABELS[memory.kind]}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {[getCountry(memory.iso2).name, memory.tripTitle].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          {memory.commentCount > 0 && (
            <View style={styles.comments}>
              <Icon name="chatbubble-outline" size={17} color="textSecondary" />
              <AppText color="textSecondary">{memory.commentCount}</AppText>
            </View>
          )}
        </View>
      </AppPressable>
    </Card>
  );
}

export default memo(TimelineCard);

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  voicePlayer: { paddingTop: SPACING.md, paddingLeft: SPACING.md, paddingRight: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  comments: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
