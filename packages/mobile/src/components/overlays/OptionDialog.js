import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { COLORS } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Divider from '../Divider';
import Input from '../fields/Input';
import Icon from '../Icon';
import ListRow from '../ListRow';
import AppDialog from './AppDialog';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function filterOptions(options, query) {
    const searchText = query.trim().toLowerCase();
    return options.filter(({ label, description = '' }) =>
        `${label} ${description}`.toLowerCase().includes(searchText),
    );
}

/** Picks one of `options`, each `{value, label, description?, leading?}`. Long lists get a search. */
function OptionDialog({ title, options, value, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
                // Uncontrolled, because a Portal passes `value` on one commit late, which moves the caret.
                <Input
                    aria-label={t('common.search')}
                    placeholder={t('common.search')}
                    autoCorrect={false}
                    onChangeText={setQuery}
                />
            )}
            <FlatList
                role="radiogroup"
                aria-label={title}
                data={filterOptions(options, query)}
                keyExtractor={(option) => String(option.value)}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={
                    <AppText color={COLORS.textSecondary}>{t('common.noMatches')}</AppText>
                }
                renderItem={({ item: option }) => (
                    <ListRow
                        role="radio"
                        aria-checked={option.value === value}
                        leading={option.leading}
                        title={option.label}
                        subtitle={option.description}
                        trailing={option.value === value && <Icon name="checkmark" />}
                        onPress={() => onSelect(option.value)}
                    />
                )}
            />
            <Button variant="link" label={t('common.cancel')} onPress={onDismiss} />
        </AppDialog>
    );
}

export default OptionDialog;
