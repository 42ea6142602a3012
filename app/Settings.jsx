import { useState } from 'react';
import { StoreNotice } from '../components/AccessNotice';
import Action from '../components/Action';
import Header from '../components/Header';
import Prompt from '../components/Prompt';
import Screen, { WIDEST_FORM } from '../components/Screen';
import { Entry, Section } from '../components/Section';
import Segments from '../components/Segments';
import Text from '../components/Text';
import { CHOICES } from '../constants/choices';
import { useAccess } from '../context/AccessContext';
import { usePreferences } from '../context/PreferencesContext';
import { useTheme } from '../context/ThemeContext';

const STATUS_TEXTS = {
    granted: 'Access granted',
    partial: 'Access granted for some types',
    denied: 'Access denied',
    notDetermined: 'Access not asked for yet',
    unknown: 'Access could not be checked',
};

function Choice({ name, icon, title, chips }) {
    const { preferences, change } = usePreferences();
    const isTextLarge = useTheme().scale > 1.4;
    return (
        <Entry icon={icon} title={title}>
            <Segments
                label={title}
                testID={name}
                chips={chips || isTextLarge}
                perRow={4}
                options={CHOICES[name]}
                value={preferences[name]}
                onChange={(value) => change({ [name]: value })}
            />
        </Entry>
    );
}

function HealthAccess() {
    const { source, access, isDeclined, allow, openSettings } = useAccess();
    const { name, directions, hidesRefusals } = source.about;
    const status = isDeclined ? 'notDetermined' : access.status;
    if (access.availability !== 'available') return <StoreNotice />;
    const title =
        status === 'granted' && hidesRefusals
            ? `Access asked for. ${name} does not tell apps the answer`
            : STATUS_TEXTS[status];
    return (
        <Section title="Health access">
            <Entry icon="heart" title={title} note={directions}>
                {(status !== 'granted' || (access.historyStart !== null && !hidesRefusals)) && (
                    <Action look="filled" onPress={allow}>
                        Allow access
                    </Action>
                )}
                <Action testID="open-health-settings" onPress={openSettings}>
                    Open health settings
                </Action>
            </Entry>
        </Section>
    );
}

export default function Settings() {
    const { clear } = usePreferences();
    const [isConfirming, setIsConfirming] = useState(false);

    function confirm() {
        setIsConfirming(false);
        clear();
    }

    return (
        <Screen widest={WIDEST_FORM}>
            <Header hasBack title="Settings" />
            <HealthAccess />
            <Section title="Units">
                <Choice name="distanceUnit" icon="map-pin" title="Distance" />
                <Choice name="elevationUnit" icon="triangle" title="Elevation" />
            </Section>
            <Section title="Periods">
                <Choice name="comparisonMode" icon="repeat" title="Default comparison" />
                <Choice name="weekStart" icon="calendar" title="Week starts on" chips />
            </Section>
            <Section title="Appearance">
                <Choice name="theme" icon="moon" title="Theme" />
            </Section>
            <Section title="On this device">
                <Action look="danger" testID="clear-storage" onPress={() => setIsConfirming(true)}>
                    Clear saved ranges and preferences
                </Action>
            </Section>
            {isConfirming && (
                <Prompt
                    title="Clear everything?"
                    confirm="Clear"
                    look="danger"
                    onConfirm={confirm}
                    onCancel={() => setIsConfirming(false)}
                >
                    <Text tone="quiet">
                        Your saved ranges and preferences are removed for good. Your health data is not
                        touched.
                    </Text>
                </Prompt>
            )}
        </Screen>
    );
}
