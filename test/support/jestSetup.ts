import { configure } from '@testing-library/react-native';

// The first screen of a file also loads the app, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
