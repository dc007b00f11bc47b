import { isSameField, type ContentField, type DraftContent } from './DraftContent';

interface ContentVersions {
  /** The version that both devices started from. */
  base: DraftContent;
  local: DraftContent;
  remote: DraftContent;
}

/** A three-way merge by field. Where both devices changed a field, the local value wins. */
export function mergeContent({ base, local, remote }: ContentVersions): DraftContent {
  function mergeField<Field extends ContentField>(field: Field): DraftContent[Field] {
    const isOnlyRemoteChanged =
      isSameField(base, local, field) && !isSameField(base, remote, field);
    return isOnlyRemoteChanged ? remote[field] : local[field];
  }

  return {
    title: mergeField('title'),
    note: mergeField('note'),
    color: mergeField('color'),
    unlockAt: mergeField('unlockAt'),
    recipients: mergeField('recipients'),
  };
}

/** True when `mergeContent` would drop text that was typed on the other device. */
export function hasTextConflict({ base, local, remote }: ContentVersions): boolean {
  return (['title', 'note'] as const).some(
    (field) =>
      remote[field] !== '' &&
      !isSameField(base, local, field) &&
      !isSameField(base, remote, field) &&
      !isSameField(local, remote, field),
  );
}
