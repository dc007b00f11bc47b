import type { MusicMeta } from '@capsule/contract';
import Link from 'lucide-react-native/icons/link';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/TextField';
import { EditorSheet } from './EditorSheet';
import { parseMusicFields, type MusicErrors, type MusicFields } from './formValidation';

interface MusicSheetProps {
  isVisible: boolean;
  music: MusicMeta | undefined;
  onSave: (music: MusicMeta) => void;
  onClose: () => void;
}

export function MusicSheet({ isVisible, music, onSave, onClose }: MusicSheetProps): ReactElement {
  const [initialFields] = useState<MusicFields>({
    title: music?.title ?? '',
    artist: music?.artist ?? '',
    link: music?.link ?? '',
  });
  const [fields, setFields] = useState(initialFields);
  const [errors, setErrors] = useState<MusicErrors>({});
  const artistInput = useRef<TextInput>(null);
  const linkInput = useRef<TextInput>(null);
  const isEdited = JSON.stringify(fields) !== JSON.stringify(initialFields);

  function changeField(name: keyof MusicFields, text: string): void {
    setFields((previous) => ({ ...previous, [name]: text }));
    setErrors((previous) => ({ ...previous, [name]: undefined }));
  }

  function submitForm(): void {
    const result = parseMusicFields(fields);
    setErrors(result.errors);
    if (result.music) onSave(result.music);
  }

  return (
    <EditorSheet
      isVisible={isVisible}
      title="What was playing?"
      discardQuestion={isEdited ? 'Discard what you typed?' : null}
      onDiscard={onClose}
      renderFooter={() => (
        <Button label={initialFields.title ? 'Save song' : 'Add song'} onPress={submitForm} />
      )}
    >
      <TextField
        label="Song"
        placeholder="Song title"
        value={fields.title}
        error={errors.title}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => changeField('title', text)}
        onSubmitEditing={() => artistInput.current?.focus()}
      />
      <TextField
        ref={artistInput}
        label="Artist"
        placeholder="Who it’s by"
        value={fields.artist}
        error={errors.artist}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => changeField('artist', text)}
        onSubmitEditing={() => linkInput.current?.focus()}
      />
      <TextField
        ref={linkInput}
        label="Link (optional)"
        placeholder="Paste a song link"
        icon={Link}
        value={fields.link}
        error={errors.link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => changeField('link', text)}
        onSubmitEditing={submitForm}
      />
    </EditorSheet>
  );
}
