import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';

import { MESSAGE_BY_ERROR_CODE } from '../../api/errorMessages';
import { FieldStatus } from '../../components/FieldStatus';
import { TextField } from '../../components/TextField';
import { HANDLE_FORMAT_MESSAGE, HANDLE_INPUT_PROPS } from '../contacts/handleInput';
import { useHandleQuery, type HandleQuery } from '../contacts/useHandleQuery';

function findHandleError(
  query: HandleQuery,
  isSubmitted: boolean,
  isTaken: boolean,
): string | null {
  if (isTaken || (query.status === 'resolved' && !query.isHandleAvailable)) {
    return MESSAGE_BY_ERROR_CODE.handle_taken;
  }
  const isMalformed = query.status === 'invalid' || (isSubmitted && query.status === 'idle');
  return isMalformed ? HANDLE_FORMAT_MESSAGE : null;
}

interface HandleFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'error'> {
  value: string;
  onChangeText: (text: string) => void;
  /** A handle that is too short is an error only after the form was submitted. */
  isSubmitted: boolean;
  /** The server refused this handle, whatever the lookup reported. */
  isTaken: boolean;
}

/** Shows availability while typing. A failed lookup shows nothing: the server decides on submit. */
export function HandleField({
  isSubmitted,
  isTaken,
  onChangeText,
  ...fieldProps
}: HandleFieldProps): ReactElement {
  const query = useHandleQuery(fieldProps.value);
  const error = findHandleError(query, isSubmitted, isTaken);

  return (
    <TextField
      {...HANDLE_INPUT_PROPS}
      {...fieldProps}
      label="Handle"
      prefix="@"
      hint="How people find you. It can’t be changed."
      error={error}
      onChangeText={(text) => onChangeText(text.replace(/^\s*@/, ''))}
      trailing={
        <>
          {query.status === 'searching' && <FieldStatus label="Checking the handle" isLoading />}
          {query.status === 'resolved' && error === null && (
            <FieldStatus label="Available" icon={Check} color="success" />
          )}
        </>
      }
    />
  );
}
