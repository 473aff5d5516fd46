// Parts at real size in centimeters. Unless its comment says otherwise, a part rests on y = 0 and is
// centered on x = 0 and z = 0. A long part lies along X, and a round part's axis is Y.
export * from './basin';
export * from './batteries';
export * from './bottles';
export * from './clips';
export * from './containers';
export * from './craft-supplies';
export * from './desk-tools';
export * from './discs';
export * from './electronics';
export * from './figures';
export * from './finishes';
export * from './household';
export * from './mechanisms';
export * from './nature';
export * from './outlines';
export * from './packaging';
export * from './printed-text';
export * from './repair-tools';
export * from './rubber';
export * from './solids';
export * from './stationery';
export * from './sticks';
export * from './tableware';
export * from './toy-parts';
