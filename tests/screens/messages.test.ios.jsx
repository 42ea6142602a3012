import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { button, byId, card, press, renderApp, returnToApp } from '../support/renderApp';
import { at, sample } from '../support/views';

const content = {
    samples: [
        sample('steps', 2000, '2027-03-03T10:00', '2027-03-03T11:00'),
        sample('steps', 3000, '2027-03-09T10:00', '2027-03-09T11:00'),
    ],
};

test('a locked phone shows no total, and unlocking brings it', async () => {
    const store = await renderApp({ content, store: { isLocked: true } });
    expect(card('steps').getByText('Unlock your phone to read this')).toBeOnTheScreen();
    expect(screen.queryByTestId('total-steps')).toBeNull();
    store.isLocked = false;
    await returnToApp();
    expect(byId('total-steps')).toHaveTextContent(/^3,000/);
});

test('a device without HealthKit says so, on Welcome and after it', async () => {
    const store = await renderApp({ store: { isAvailable: false, isAsked: false } });
    expect(byId('access-notice')).toHaveTextContent(/Apple Health is not available/);
    await press('allow-access');
    expect(byId('access-notice')).toHaveTextContent(/Apple Health is not available/);
    expect(screen.getAllByText('No access')).toHaveLength(5);
    expect(store.requests).toEqual([]);
});

test('limited history gives a notice and no delta', async () => {
    await renderApp({ content, store: { historyStart: at('2027-03-02T00:00') } });
    expect(byId('access-notice')).toHaveTextContent(
        /The comparison is incomplete: history before 2 March 2027/,
    );
    expect(byId('total-steps')).toHaveTextContent(/^3,000/);
    expect(byId('delta-steps')).toHaveTextContent('—');
});

test('a refusal, which looks like no data, gives a hint that leads to the Health app', async () => {
    await renderApp({ content, store: { refused: ['steps'] } });
    expect(byId('access-notice')).toHaveTextContent(/reading may be turned off/);
    await press(screen.getByText('Settings'));
    await press(button('Open health settings'));
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});

test('an empty period gives no such hint when there are older steps', async () => {
    await renderApp({ content: { samples: [sample('steps', 10, '2024-01-01T10:00')] } });
    expect(byId('total-steps')).toHaveTextContent(/^0/);
    expect(screen.queryByTestId('access-notice')).toBeNull();
});
