import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { formatUserNames } from '../../formatting/names';
import { formatCount } from '../../formatting/units';
import type { DraftSummary } from '../drafts/summarizeDraft';
import { EnvelopeRowContent } from './EnvelopeRowContent';

function describeDraft(draft: DraftSummary, viewerId: string): string {
  if (draft.hasFailedUpload) return 'An attachment didn’t upload';
  const details = [
    ...(draft.recipients.length > 0 ? [`To ${formatUserNames(draft.recipients, viewerId)}`] : []),
    ...(draft.attachmentCount > 0 ? [formatCount(draft.attachmentCount, 'attachment')] : []),
  ];
  return details.join(' · ') || 'Not sealed yet';
}

export function DraftRow({ draft }: { draft: DraftSummary }): ReactElement {
  const title = draft.title || draft.excerpt || 'Untitled draft';
  const subtitle = describeDraft(draft, useCurrentUser().id);
  return (
    <PressableScale
      accessibilityLabel={`${title}. Draft. ${subtitle}`}
      onPress={() => router.navigate({ pathname: '/create', params: { draftId: draft.id } })}
      pressedScale={0.985}
    >
      <EnvelopeRowContent
        color={draft.color}
        status="draft"
        title={title}
        subtitle={subtitle}
        hasError={draft.hasFailedUpload}
        trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      />
    </PressableScale>
  );
}
