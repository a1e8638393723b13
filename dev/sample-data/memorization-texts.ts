export const SAMPLE_SONNET = `The nuthatch walks the oak with head held low,
And reads the bark as I might read a book;
She finds the seeds that others never know,
Because they climb, and never turn to look.
All autumn long she hides them, one by one,
In folds of moss and under flakes of lime;
And when the frost has shuttered up the sun,
She calls each hiding back in its own time.
So let me store these lines against the cold,
And press each word in deep, and learn its place;
That when the nights are long and I am old,
I find them all, and need no page to trace.
For what is kept by heart is never lost,
But feeds us through the hardest of the frost.`;

export const SAMPLE_SCENE = `SCENE I. The lamp room, after midnight.

KEEPER: Who climbs my stairs at such an hour?

MARIAN: [Setting down her lantern.] A friend, if you still keep any.

KEEPER: I keep the light. Has the ferry come in?

MARIAN: It has not, and that is why I came.
I stood upon the quay till ten o'clock,
And counted every wave that struck the wall,
And asked each boat what it had seen of him.
They told me that the fog was on the bar,
That no one saw your lamp beyond the point.
So trim the wick, old man, and turn the glass,
Or stand aside and let me do it now.

KEEPER: The oil is nearly gone. [He turns away.]

MARIAN: Then burn the chairs.

BOY: [From below.] A bell! I hear a bell!

MARIAN: Run down and ring ours back, and do not stop.`;
