// The screens in the web app's first download. Whatever they import counts toward its size limit.
export { SignInScreen } from '../features/accounts/SignInScreen';
export { SignUpScreen } from '../features/accounts/SignUpScreen';
export { WelcomeScreen } from '../features/accounts/WelcomeScreen';
export { BakerScreen } from '../features/bakers/BakerScreen';
export { ShopScreen } from '../features/shop/ShopScreen';
