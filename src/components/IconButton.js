import { Button } from './Button';

export const IconButton = (props) => <Button variant="plain" iconOnly {...props} />;
