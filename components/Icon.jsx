import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../context/ThemeContext';

export default function Icon({ name, size = 18, tone = 'link' }) {
    return <Feather name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
}
