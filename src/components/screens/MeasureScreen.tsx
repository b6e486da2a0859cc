import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useCaptureFlow } from '../../hooks/useCaptureFlow';
import { useSession } from '../../hooks/useServices';
import { SIDE_LABELS } from '../../utils/formatting';
import { PermissionSheet } from '../capture/PermissionSheet';
import type { Toggle } from '../capture/ShutterBar';
import { Block } from '../common/Block';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../navigation';
import { CaptureStep } from './CaptureStep';
import { CheckCardStep } from './CheckCardStep';
import { MarkDiameterStep } from './MarkDiameterStep';

/** The Back button and hardware back dispatch GO_BACK; a swipe back dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function useToggle(): Toggle {
  const [isOn, setIsOn] = useState(false);
  return { isOn, onToggle: () => setIsOn(!isOn) };
}

/** Capture, Check Card and Mark Diameter are one route, so that leaving it releases the frame. */
export function MeasureScreen({ navigation, route }: ScreenProps<'Measure'>): ReactNode {
  const { subject } = route.params;
  const isPractice = subject === 'practice';
  const title = isPractice ? 'Practice' : `${SIDE_LABELS[subject]} side`;
  const { store, state, isForeground } = useCaptureFlow(subject);
  const permissionState = useCameraPermission(isForeground);
  const { permission, checkPermission } = permissionState;
  const { recordDiameter } = useSession();
  const timer = useToggle();
  const torch = useToggle();

  usePreventRemove(
    state.step === 'mark-diameter' && permission === 'granted',
    ({ data: { action } }) => {
      if (BACK_ACTION_TYPES.includes(action.type)) store.returnToCheckCard();
      else navigation.dispatch(action);
    },
  );

  function confirmDiameter(): void {
    const diameterMm = store.confirmDiameter();
    if (diameterMm === null) return;
    if (isPractice) {
      navigation.replace('PracticeResult', { diameterMm });
    } else {
      recordDiameter([subject], diameterMm, 'photo');
      navigation.popTo('Result');
    }
  }

  function renderStep(): ReactNode {
    if (state.step === 'check-card') return <CheckCardStep store={store} state={state} />;
    if (state.step === 'mark-diameter') {
      return (
        <MarkDiameterStep
          store={store}
          state={state}
          isPractice={isPractice}
          onConfirm={confirmDiameter}
        />
      );
    }
    if (state.step === 'capture' && isForeground && permission === 'granted') {
      return (
        <CaptureStep
          {...{ title, store, state, isPractice, timer, torch }}
          onRetry={checkPermission}
        />
      );
    }
    return <Screen title={title} isScrollable={false} />;
  }

  return (
    <>
      {renderStep()}
      {permission !== null && permission !== 'granted' && (
        <PermissionSheet {...permissionState} onDismiss={navigation.goBack} />
      )}
      {!isForeground && (
        <Block tone="primary" testID="privacy-cover" style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
