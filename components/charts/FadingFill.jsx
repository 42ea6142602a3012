import { Defs, LinearGradient, Stop } from 'react-native-svg';

export default function FadingFill({ id, color }) {
    return (
        <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.42} />
                <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
        </Defs>
    );
}
