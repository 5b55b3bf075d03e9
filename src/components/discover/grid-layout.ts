export const COLUMN_COUNT = 3;
/** Half the gap between tiles. Each cell has it on every side. */
export const CELL_PADDING = 3;
export const GRID_PADDING = 9;
/** The title row and the mode toggle, which float over the grid. */
export const HEADER_HEIGHT = 112;
