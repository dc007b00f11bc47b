import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useDraftsState } from '../drafts/draftHooks';
import { useDraftServices } from '../drafts/DraftServicesContext';
import { selectCurrentDraftId } from '../drafts/DraftsState';
import { CreateFlow } from './CreateFlow';

/** Edits the draft with `draftId`, or a new one when that is absent or unknown. */
export function CreateScreen({ draftId }: { draftId?: string }): ReactElement {
  const navigation = useNavigation<{ setParams: (params: { draftId: string }) => void }>();
  const { editor } = useDraftServices();
  const currentDraftId = useDraftsState((state) => {
    if (draftId === undefined) return null;
    const isKnown = draftId in state.drafts || draftId in state.outcomes;
    return isKnown ? selectCurrentDraftId(state, draftId) : null;
  });

  useEffect(() => {
    if (currentDraftId === null) navigation.setParams({ draftId: editor.createDraft([]) });
  }, [currentDraftId, editor, navigation]);

  if (currentDraftId === null) return <Screen>{null}</Screen>;
  return <CreateFlow key={currentDraftId} draftId={currentDraftId} />;
}
