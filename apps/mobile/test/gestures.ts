import { configure, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../src/services/answers';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => queryClient.clear());

export const tap = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
