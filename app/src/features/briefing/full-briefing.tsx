import type { Briefing, ModelRequest } from '@dawnline/core/records/assistant';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Provenance } from '@/features/assistant/provenance';
import { ReplyPreview, ReplyText } from '@/features/assistant/reply-text';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/stack';
import { TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useLayout } from '@/ui/use-layout';

/** The advice follows the facts in the text, and leads here, since the score is just above. */
function gistOf({ text }: Briefing): string {
  const paragraphs = text.split('\n\n').filter((paragraph) => !paragraph.startsWith('_'));
  return paragraphs.reverse().join(' ');
}

interface Props {
  briefing: Briefing;
  title: ReactNode;
  onOpenRequests: (requests: ModelRequest[]) => void;
}

/** Starts collapsed unless `isWide`, so that last night's rows stay in the viewport. */
export function FullBriefing({ briefing, title, onOpenRequests }: Props): ReactNode {
  const [isOpen, setOpen] = useState(useLayout().isWide);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
        <Inline spread>
          {title}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Inline>
        {!isOpen && <ReplyPreview>{gistOf(briefing)}</ReplyPreview>}
      </Touchable>
      {isOpen && (
        <>
          <ReplyText>{briefing.text}</ReplyText>
          <Provenance {...briefing} onOpenRequests={() => onOpenRequests(briefing.shown)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the card's padding, so it is thumb-sized without making the card taller.
  toggle: { margin: -13, padding: 13, minHeight: TARGET, gap: 6 },
});
