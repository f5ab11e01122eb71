import ListRow from '../../../components/ListRow';

/** The last row of a group, which adds an item to it. */
function AddRow({ title, ...rowProps }) {
    return <ListRow icon="add" aria-label={title} title={title} {...rowProps} />;
}

export default AddRow;
