import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Credentials } from '../../services/credentials';

export type SignInSteps = {
  Phone: undefined;
  Code: { phone: string };
  NewPin: { locked: Credentials; needsName: boolean; needsResetCode: boolean };
  Pin: Credentials;
};

export type StepProps<Step extends keyof SignInSteps> = NativeStackScreenProps<SignInSteps, Step>;
