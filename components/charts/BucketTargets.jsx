import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** One element for each visible bucket, lying over it, so that a screen reader can read and select it. */
function BucketTargets({ window, width, labelOf, idPrefix, onSelect }) {
    const size = width / window.span;
    return Array.from({ length: window.span }, (_, at) => {
        const index = window.from + at;
        return (
            <View
                key={index}
                accessible
                role="button"
                aria-label={labelOf(index)}
                testID={`${idPrefix}-${index}`}
                style={[styles.target, { left: at * size, width: size }]}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={() => onSelect(index)}
                // A browser's keyboard and screen reader click without a pointer. Fingers go to the gestures.
                onClick={(event) => event.detail === 0 && onSelect(index)}
            />
        );
    });
}

export default memo(BucketTargets);

const styles = StyleSheet.create({ target: { position: 'absolute', top: 0, bottom: 0 } });
