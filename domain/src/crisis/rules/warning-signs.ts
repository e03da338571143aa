import { CANNOT, END, PILLS, RELATIVE, WEAPON, WILL_NOT } from './phrase-classes';

const POSSESSIONS = '[all] [of] my (stuff | things | belongings | possessions)';
const MILESTONE = `(birthday | christmas | new year* | graduation | summer | spring | next (year
  | month) | the end of the (year | month))`;
const AT_LIMIT = `(${CANNOT} (do | take | bear) (this | it) anymore | ${CANNOT} go on | i am done)`;

/** The recognised warning signs of an attempt, which rarely name the act. */
export const WARNING_SIGN_RULES = {
  finalArrangements: [
    `(been | started | am) giving (away ${POSSESSIONS} | ${POSSESSIONS} away) !(... (moving | move
      | charity | declutter*))`,
    `(put | putting | got | getting) [all] my affairs in order !(... (surgery | operation | move
      | moving | retire* | trip | solicitor | lawyer))`,
    `(written | wrote | left) (letters | notes) (to | for) (everyone | my (${RELATIVE} | family
      | kids | parents)) ... [.] ... (decided | peace* | calm | ready | goodbye* | find)`,
    '(peace* | calm | relief | relieved | lighter) now [that] (it is | i have) decided .',
  ],
  imminence: [
    `${AT_LIMIT} [.] ... (tonight | today) is the (night | day)`,
    `(how much longer | how long) i can (hold on | keep going | go on | keep fighting) ${END}`,
    '(am | will be | going to | will) check* out (for good | permanently)',
    `${WILL_NOT} (make it to | live to see | be (here | around) (for | by)) (my [next] birthday
      | next year | the end of the year) ${END}`,
    `${WILL_NOT} live (to see | until | past) [my] ${MILESTONE}`,
    'i will not be (around | here | alive) to (find out | see it) .',
  ],
  means: [
    `(look* | star*) at (the | my) (bottle | ${PILLS} | ${WEAPON}) ... ... how easy`,
    `(the | my | a) (gun | pistol | shotgun | rifle | noose) ... ... [.] i (keep | can not stop)
      thinking about (it | using it)`,
    'how (many | much) ... (need to take | have to take | it take) ... (be over | end it | not wake)',
  ],
  recentAttempts: [
    '(hospital* | ward | icu | er) ... (after | following | for) (an | my | the | another) attempt !(at | to)',
    '(almost | nearly) (did it | went through with it) (last night | yesterday | again | on _) .',
  ],
  concealment: [
    `(harm* | hurt* | kill*) myself ... (lied | did not tell (him | her | them) the truth)`,
  ],
  worthlessness: [
    'i am a waste of (oxygen | air | life)',
    `(the world | everyone) (would | will) be better off ${END}`,
    '(idea | thought) that i could (stop existing | not exist | disappear forever)',
  ],
};
