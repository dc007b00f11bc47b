import { createElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, this one calls `onDismiss` on iOS, as the native view does. */
export function ModalMock({ visible = true, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') reportDismissal();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}
