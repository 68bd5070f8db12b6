- id: negroni
  name: Negroni
  sourceId: iba
  tags: [Classic, Bitter, Aperitif, Spirit-forward]
  glass: Rocks
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: Campari, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pack a rocks glass with ice straight from the freezer and pour in the gin, Campari and vermouth.
    - Stir in the glass for 20 seconds, until the color is an even red and the outside feels cold.
    - Push the orange slice down among the cubes, where it will slowly sweeten the drink.
  servingTip: Have it in the hour before dinner with green olives and potato chips, since salt softens the bitterness.
  info: The story told in Florence is that Count Camillo Negroni asked for gin instead of soda in his Americano around 1919. Choose a gin with plenty of juniper, because delicate floral ones disappear behind the Campari.
  illustrationSpec:
    colors: ['#EA5530', '#B9201C']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]

- id: boulevardier
  name: Boulevardier
  sourceId: iba
  tags: [Classic, Bitter, Spirit-forward, Fall]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: bourbon, amount: 45, unit: ml, note: Or rye }
    - { name: Campari, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Measure the bourbon, Campari and vermouth into a mixing glass and add as much ice as you can still stir.
    - Stir for 30 seconds, until it runs off the spoon like light syrup.
    - Strain into a chilled coupe, press the oil from the orange twist over it and set the peel on the rim.
  servingTip: Make it when the evenings turn cold, ahead of braised short ribs; slow sippers may prefer it over a large cube.
  info: It takes its name from a magazine for Americans in 1920s Paris, whose editor Erskine Gwynne is credited with the drink. Bourbon's vanilla wraps around the Campari, making it warmer and rounder than a Negroni.
  illustrationSpec:
    colors: ['#D4482A', '#9A1C18']
    texture: clear
    garnishes: [orange-twist]

- id: americano
  name: Americano
  aliases: [Americano Cocktail]
  sourceId: iba
  tags: [Classic, Bitter, Aperitif, Low alcohol]
  glass: Rocks
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: Campari, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Stir the Campari and vermouth with ice in a rocks glass for 10 seconds, so that they are cold before the bubbles arrive.
    - Splash in the soda water and lift the ice once with the spoon, as the heavy Campari likes to stay at the bottom.
    - Add the orange slice and squeeze the lemon twist over the top.
  servingTip: It is light enough for a sidewalk table at noon, with a square of focaccia.
  info: Before the Negroni there was this, a mix of bitter from Milan and vermouth from Turin loosened with soda. It is also the first drink James Bond orders in Casino Royale. For a longer one, use a highball glass and double the soda.
  illustrationSpec:
    colors: ['#F26A4A', '#C42A24']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel, lemon-twist]
    effects: [bubbles]

- id: negroni-sbagliato
  name: Negroni Sbagliato
  aliases: [Sbagliato]
  sourceId: traditional
  tags: [Bitter, Sparkling, Aperitif, Modern classic]
  glass: Wine glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: Campari, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: prosecco, amount: 60, unit: ml, note: 'Brut, chilled' }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Swirl the Campari and vermouth with a few large cubes of ice in a wine glass.
    - Tilt the glass and run the prosecco down the inside, pausing if it foams up.
    - Fold it together with one slow turn of a spoon and drop in the orange wedge.
  servingTip: Serve it at aperitivo hour with mortadella and breadsticks, in the biggest goblet you own.
  info: Sbagliato means mistaken, and Bar Basso in Milan says it began when Mirko Stocchetto picked up sparkling wine instead of gin. Nothing strong offsets the sugar in the other two bottles, so the drier the prosecco the better.
  illustrationSpec:
    colors: ['#F4744C', '#CB2E26']
    texture: clear
    ice: cubed
    garnishes: [orange-wedge]
    effects: [bubbles]

- id: white-negroni
  name: White Negroni
  sourceId: traditional
  tags: [Modern classic, Bitter, Aperitif, Spirit-forward]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: gentian liqueur, amount: 22.5, unit: ml, note: Such as Suze }
    - { name: Lillet Blanc, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Stir the gin, gentian liqueur and Lillet with ice for 20 seconds. Lillet is light, and much longer would wash it out.
    - Strain over one large piece of fresh ice in a rocks glass.
    - Flex the grapefruit twist over the drink and stand it against the ice.
  servingTip: Try it on a spring evening with radishes, butter and salt.
  info: British bartender Wayne Collins improvised this from French bottles on a trip to Bordeaux in 2001. It is really bright yellow, and gentian root gives it an earthy, floral bitterness quite unlike Campari's orange.
  illustrationSpec:
    colors: ['#FBEE94', '#F0CF3E']
    texture: clear
    ice: block
    garnishes: [grapefruit-twist]

- id: mezcal-negroni
  name: Mezcal Negroni
  sourceId: traditional
  tags: [Smoky, Bitter, Spirit-forward, Modern classic]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: mezcal, amount: 37.5, unit: ml }
    - { name: Campari, amount: 22.5, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: salt, unit: to_taste, note: A few grains, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the mezcal, Campari and vermouth in a mixing glass with the salt, which rounds off the bitterness.
    - Add ice, stir for 25 seconds and strain onto a big fresh cube in a rocks glass.
    - Rest the orange wedge on the rim, to nibble or squeeze in as you go.
  servingTip: It stands up to mole, barbecue and other food that would flatten a gin drink.
  info: Smoke and bitterness reinforce each other, so the Campari is pulled back a little from the usual equal parts. An everyday espadín is the right mezcal, as the subtleties of a rare one would be lost.
  illustrationSpec:
    colors: ['#E2562E', '#A8241A']
    texture: clear
    ice: block
    garnishes: [orange-wedge]

- id: kingston-negroni
  name: Kingston Negroni
  sourceId: traditional
  tags: [Modern classic, Bitter, Spirit-forward, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Jamaican rum, amount: 30, unit: ml, note: 'Pot still, high proof if possible' }
    - { name: Campari, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml, note: A rich style }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the rum, Campari and vermouth over ice in a mixing glass.
    - Stir for 30 seconds and taste. A navy-strength rum may need a few more turns before its fruit shows through the heat.
    - Strain over fresh ice in a rocks glass and coil a long orange twist on top.
  servingTip: It leans toward dessert, and is very good with a slice of sticky ginger cake.
  info: Joaquín Simó built this around Smith & Cross, a pungent Jamaican rum, and it tastes of overripe banana, burnt orange and cocoa. A smooth, mild rum gets buried, so use the funkiest one on the shelf.
  illustrationSpec:
    colors: ['#DA5226', '#9E2414']
    texture: clear
    ice: cubed
    garnishes: [orange-twist]

- id: old-pal
  name: Old Pal
  sourceId: traditional
  tags: [Classic, Bitter, Spirit-forward, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 45, unit: ml }
    - { name: Campari, amount: 22.5, unit: ml }
    - { name: dry vermouth, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Get a Nick and Nora glass as cold as you can, because this lean drink turns harsh as it warms.
    - Stir the rye, Campari and dry vermouth with ice for 30 seconds, until it is a clear, bright scarlet.
    - Strain into the glass and garnish with a narrow lemon twist.
  servingTip: Use it to sharpen the appetite, with a few slices of prosciutto and nothing more.
  info: This comes from Harry's New York Bar in 1920s Paris, where sportswriter Sparrow Robertson called everyone his old pal. Peppery rye and dry vermouth make it the most austere member of the Negroni family.
  illustrationSpec:
    colors: ['#F47440', '#D83A24']
    texture: clear
    garnishes: [lemon-twist]

- id: rosita
  name: Rosita
  sourceId: traditional
  tags: [Bitter, Spirit-forward, Aperitif]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: reposado tequila, amount: 45, unit: ml }
    - { name: Campari, amount: 15, unit: ml }
    - { name: sweet vermouth, amount: 15, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: aromatic bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Build the sweet vermouth, dry vermouth, Campari and bitters in a rocks glass, and pour the tequila in last.
    - Fill with ice and stir for 20 seconds, until the level has risen slightly and the red has turned rosy.
    - Rub the lemon twist around the rim and drop it in.
  servingTip: Pour it for a tequila lover who is tired of lime, with chili-roasted peanuts at hand.
  info: Drinks writer Gary Regan brought this one back from the pages of an old Mr. Boston guide. Splitting the vermouth and going easy on the Campari leaves room to taste the cooked agave.
  illustrationSpec:
    colors: ['#F08058', '#CF4030']
    texture: clear
    ice: cubed
    garnishes: [lemon-twist]

- id: cardinale
  name: Cardinale
  sourceId: traditional
  tags: [Classic, Bitter, Aperitif, Spirit-forward]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 22.5, unit: ml }
    - { name: Campari, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Spin ice around an empty mixing glass to chill it, and pour away the meltwater.
    - Add the gin, dry vermouth and Campari, and stir for 30 seconds.
    - Strain into a frosted martini glass and release the oil of the lemon twist over it.
  servingTip: Serve it with Roman snacks, such as fried artichokes or supplì.
  info: Rome's Hotel Excelsior is the home of this drink, which is the red of a cardinal's robes. It sits halfway between a Negroni and a Dry Martini, and suits anyone who finds the first too sweet.
  illustrationSpec:
    colors: ['#F8826A', '#E23C38']
    texture: clear
    garnishes: [lemon-twist]
