export { EditProfileScreen } from './EditProfileScreen';
export { ProfileSetupScreen } from './ProfileSetupScreen';
export { SignInCodeScreen } from './SignInCodeScreen';
export { SignInScreen } from './SignInScreen';
