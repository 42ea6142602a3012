import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useAccess } from '../context/AccessContext';
import { useTheme } from '../context/ThemeContext';
import Dashboard from './Dashboard';
import MetricDetail from './MetricDetail';
import RangePicker from './RangePicker';
import Settings from './Settings';
import Welcome from './Welcome';

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe covers the whole screen unless told otherwise, and would fight a chart's pan.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false, title: 'Health Stats' };

export default function Navigator() {
    const { isDark, colors } = useTheme();
    const { needsWelcome } = useAccess();
    const theme = useMemo(() => {
        const base = isDark ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: colors.canvas } };
    }, [isDark, colors]);
    return (
        <NavigationContainer theme={theme} onReady={hideAsync}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {needsWelcome ? (
                    <Stack.Screen name="Welcome" component={Welcome} />
                ) : (
                    <>
                        <Stack.Screen name="Dashboard" component={Dashboard} />
                        <Stack.Screen name="MetricDetail" component={MetricDetail} />
                        <Stack.Screen name="RangePicker" component={RangePicker} />
                        <Stack.Screen name="Settings" component={Settings} />
                    </>
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
