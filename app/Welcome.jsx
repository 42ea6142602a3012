import { StyleSheet, View } from 'react-native';
import { StoreNotice } from '../components/AccessNotice';
import Action from '../components/Action';
import Header from '../components/Header';
import Screen, { WIDEST_FORM } from '../components/Screen';
import { Entry, Section } from '../components/Section';
import Text from '../components/Text';
import { GAP } from '../constants/theme';
import { useAccess } from '../context/AccessContext';

export default function Welcome() {
    const { source, allow, decline } = useAccess();
    const { name, types } = source.about;
    return (
        <Screen widest={WIDEST_FORM} contentStyle={styles.page}>
            <Header above="Welcome" title="Health Stats" />
            <Text
                tone="quiet"
                style={styles.lead}
            >{`See your activity from ${name} over any period, compared fairly with the one before.`}</Text>
            <StoreNotice />
            <Section title="What it asks to read">
                {types.map((type) => (
                    <Entry key={type} icon="check" title={type} />
                ))}
            </Section>
            <Section title="The promise">
                <Entry icon="eye" title="Read-only" note="It never writes or changes health data." />
                <Entry
                    icon="lock"
                    title="On this device"
                    note="No account, no network, and no health data saved."
                />
            </Section>
            <View style={styles.buttons}>
                <Action look="filled" testID="allow-access" onPress={allow}>
                    Allow access
                </Action>
                <Action look="plain" testID="not-now" onPress={decline}>
                    Not now
                </Action>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, paddingTop: GAP.xl },
    lead: { paddingHorizontal: GAP.xs },
    buttons: { flexGrow: 1, justifyContent: 'flex-end', gap: GAP.s, paddingTop: GAP.m },
});
