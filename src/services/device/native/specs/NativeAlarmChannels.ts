import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by `AlarmChannelsModule.kt`; absent on iOS. */
export interface Spec extends TurboModule {
  /** An empty `vibrationPattern` disables vibration. */
  createChannel(
    id: string,
    name: string,
    soundName: string,
    vibrationPattern: number[],
  ): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeAlarmChannels');
