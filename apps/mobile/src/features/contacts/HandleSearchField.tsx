import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';

import { SearchField } from '../../components/SearchField';
import { HANDLE_INPUT_PROPS } from './handleInput';

interface HandleSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  isSearching: boolean;
}

export function HandleSearchField(props: HandleSearchFieldProps): ReactElement {
  return <SearchField {...HANDLE_INPUT_PROPS} {...props} label="Search by handle" icon={AtSign} />;
}
