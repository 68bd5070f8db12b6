- id: shirley-temple
  name: Shirley Temple
  aliases: [Kiddie Cocktail]
  sourceId: traditional
  tags: [Classic, Kid-friendly, Sparkling, Sweet]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: ginger ale, amount: 180, unit: ml, note: Chilled }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stack ice to the top of a highball glass and add the lime juice, if you are using it.
    - Pour in the ginger ale, then trickle the grenadine over the cubes and watch it sink.
    - Drop the cherries on top and leave the stirring to whoever is drinking.
  servingTip: Let children pour the grenadine themselves, and never be stingy with the cherries.
  info: Named for the child star of the 1930s, who later said that she found it far too sweet. A squeeze of lime answers her complaint. Many restaurants use lemon-lime soda, which gives a brighter pink.
  illustrationSpec:
    colors: ['#F9C4A8', '#E5304A']
    texture: clear
    ice: cubed
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: roy-rogers
  name: Roy Rogers
  sourceId: traditional
  tags: [Classic, Soda, Sparkling, Sweet]
  glass: Collins
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: cola, amount: 240, unit: ml, note: Chilled }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Loosen the grenadine with a splash of the cola in the bottom of a tall glass.
    - Add plenty of ice, tilt the glass and run the remaining cola down the side so that it does not foam over.
    - Give it one slow turn with a spoon and finish with the cherry.
  servingTip: It belongs beside a cheeseburger and a basket of onion rings.
  info: The Shirley Temple's cola counterpart takes its name from Hollywood's singing cowboy. It tastes much like cherry cola, although grenadine is a pomegranate syrup. Choose a caffeine-free cola for young drinkers.
  illustrationSpec:
    colors: ['#7A3320', '#5C1018']
    texture: clear
    ice: cubed
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: cinderella
  name: Cinderella
  sourceId: traditional
  tags: [Classic, Fruity, Citrus, Kid-friendly]
  glass: Wine glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orange juice, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 45, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: grenadine, amount: 10, unit: ml }
    - { name: ginger ale, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Shake the orange, pineapple and lemon juices with the grenadine and ice for 10 seconds, until the pineapple froths.
    - Strain into a wine glass over fresh ice.
    - Add the ginger ale slowly, since it lifts the froth, and fix the pineapple wedge to the rim.
  servingTip: A stemmed glass makes this the one to hand to a young guest at a wedding toast.
  info: Older recipes use equal parts of the three juices, which is bracingly sharp. This one eases off the lemon; swap the ginger ale for soda water to move back toward the original.
  illustrationSpec:
    colors: ['#FDC762', '#F5813F']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple]
    effects: [bubbles]

- id: pussyfoot
  name: Pussyfoot
  sourceId: traditional
  tags: [Classic, Citrus, Sour, Brunch]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: orange juice, amount: 120, unit: ml, note: Freshly squeezed }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: egg yolk, amount: 18, unit: g }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Break up the egg yolk with the grenadine in a shaker, then add the orange, lemon and lime juices.
    - Shake for 10 seconds with nothing else, until no streak of yolk remains.
    - Add ice and shake for 15 seconds more.
    - Strain through a fine sieve over fresh ice and garnish with the orange slice and cherry.
  servingTip: Offer it at a late breakfast in place of plain orange juice.
  info: The yolk turns three sharp juices silky, with a hint of lemon curd. It stays raw, so use a pasteurized egg for children and for anyone who is pregnant, elderly or unwell.
  illustrationSpec:
    colors: ['#FFC56B', '#F9973E']
    texture: creamy
    ice: cubed
    garnishes: [orange-wheel, cherry]

- id: saratoga-cooler
  name: Saratoga Cooler
  sourceId: traditional
  tags: [Classic, Highball, Sparkling, Refreshing]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ginger ale, amount: 180, unit: ml, note: 'Dry, chilled' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: 'Thin wheels, to garnish', isOptional: true }
  steps:
    - Spin ice in a Collins glass for 15 seconds, until the outside mists, and tip out what has melted.
    - Stir in the lime juice and simple syrup, and slide the lime wheels down the inside.
    - Aim the ginger ale into a gap between the cubes, then raise the ice once with a spoon to mix.
  servingTip: Its clean finish suits yakitori, tempura and other salty bar food.
  info: Despite the American name, this is best known today in Japan, where it is a standard order for anyone not drinking. With so few ingredients, a cold glass and a freshly opened bottle make the difference.
  illustrationSpec:
    colors: ['#F5F0C4', '#E6D78A']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [lime]
    effects: [bubbles]

- id: st-clements
  name: St. Clement's
  aliases: [Saint Clements]
  sourceId: traditional
  tags: [Classic, Citrus, Highball, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: orange juice, amount: 120, unit: ml }
    - { name: bitter lemon, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Strain the orange juice into a highball glass of ice, since pulp makes the drink foam and go flat.
    - Top with the bitter lemon and stir just until the color is even.
    - Push the lemon slice into the glass and set the orange slice on the rim.
  servingTip: Drink it with a pub lunch of sharp cheddar, bread and pickle.
  info: This British pub standby is named for the nursery rhyme in which the bells of St. Clement's say "oranges and lemons." Without bitter lemon, use tonic water and a good squeeze of lemon.
  illustrationSpec:
    colors: ['#FFE68F', '#FDBE3F']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    inclusions: [lemon]
    effects: [bubbles]

- id: gunner
  name: Gunner
  sourceId: traditional
  tags: [Classic, Spiced, Sparkling, Regional]
  glass: Pint
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ginger beer, amount: 180, unit: ml, note: Chilled }
    - { name: ginger ale, amount: 180, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: red bitter soda, amount: 15, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Half fill a pint glass with ice and add the lime juice.
    - Pour in the ginger beer and ginger ale at the same time, so that they mix without a spoon.
    - Spill the bitter soda over the top for a rusty blush, and add the lime wedge.
  servingTip: Have it straight after a round of golf or a hot walk, when only a pint will do.
  info: A fixture of Hong Kong's clubs and pubs, where mild ginger ale takes the edge off fiery ginger beer. The usual finish is Angostura bitters, which contain alcohol, so bitter soda stands in here.
  illustrationSpec:
    colors: ['#EBA070', '#F0D391', '#EBD08A']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: chapman
  name: Chapman
  sourceId: traditional
  tags: [Classic, Regional, Fruity, Sparkling, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orange soda, amount: 120, unit: ml, note: Chilled }
    - { name: lemon-lime soda, amount: 120, unit: ml, note: Chilled }
    - { name: cucumber, amount: 3, unit: slice }
    - { name: blackcurrant cordial, amount: 10, unit: ml }
    - { name: grenadine, amount: 10, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Swirl the grenadine, blackcurrant cordial and lime juice together in a large glass mug.
    - Load the mug with ice, tucking the cucumber slices among the cubes.
    - Add the orange soda and lemon-lime soda and stir gently until the drink is red throughout.
    - Hang the orange slice on the rim and wait 1 minute for the cucumber to scent it.
  servingTip: Use a dimpled beer mug if you own one, and put jollof rice or suya on the table.
  info: Nigeria's favorite party drink is sweet and fruity, and the cucumber is what makes it taste like a Chapman. Bars add a few dashes of Angostura bitters, left out here because they contain alcohol.
  illustrationSpec:
    colors: ['#F4683C', '#CE1F35']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    inclusions: [cucumber]
    effects: [bubbles, straw]

- id: ipanema
  name: Ipanema
  aliases: [Virgin Caipirinha]
  sourceId: traditional
  tags: [Modern classic, Tropical, Citrus, Sparkling]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lime, amount: 50, unit: g, note: Cut into chunks }
    - { name: passion fruit juice, amount: 45, unit: ml }
    - { name: ginger ale, amount: 120, unit: ml, note: Chilled }
    - { name: demerara sugar, amount: 2, unit: tsp }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Put the lime in a sturdy tumbler, flesh side up, and cover it with the sugar.
    - Muddle for 20 seconds, until the juice runs and the sugar is a wet sand. Stop before the peel shreds.
    - Heap in crushed ice, add the passion fruit juice and churn the lime up through it.
    - Top with the ginger ale and plant the mint in the ice.
  servingTip: Give it a short, wide straw so that a few sugar crystals come up with each sip.
  info: Named after the beach in Rio de Janeiro, this is what German cocktail bars pour instead of a Caipirinha. Oil from the crushed peel gives it a faint bitterness that juice alone would miss.
  illustrationSpec:
    colors: ['#F8E79A', '#E9BE48']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    inclusions: [lime]
    effects: [bubbles, straw]

- id: afterglow
  name: Afterglow
  sourceId: traditional
  tags: [Classic, Fruity, Sweet, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: orange juice, amount: 90, unit: ml }
    - { name: pineapple juice, amount: 90, unit: ml }
    - { name: grenadine, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Measure the orange juice and pineapple juice into a highball glass.
    - Stir in the grenadine until the yellow has turned an even coral.
    - Fill with ice, stir for 15 seconds to chill and thin it, and perch the orange wedge on the rim.
  servingTip: With no bubbles to lose, it can wait in a pitcher in the refrigerator until the birthday cake comes out.
  info: Four parts of each juice to one of grenadine is the whole formula, and the color is that of the sky just after sunset. It is a good choice for children who dislike fizz.
  illustrationSpec:
    colors: ['#FDA457', '#F2603F']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge]
    effects: [straw]

- id: florida-cocktail
  name: Florida Cocktail
  sourceId: traditional
  tags: [Classic, Citrus, Sour, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: grapefruit juice, amount: 60, unit: ml }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: soda water, amount: 30, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Small sprig, to garnish', isOptional: true }
  steps:
    - Put a coupe in the freezer while you squeeze the grapefruit, orange and lemon juices.
    - Shake the juices with the simple syrup, a few grains of salt and ice for 10 seconds.
    - Strain finely into the cold coupe, prickle it with the soda water and float the mint.
  servingTip: Pass it around before a seafood lunch, since it is tart enough to sharpen an appetite.
  info: An old bar-book standard built on the citrus of its namesake state. The salt should be too faint to taste; its job is to soften the grapefruit's bitterness. Tell guests what is in it, since grapefruit does not mix with some prescriptions.
  illustrationSpec:
    colors: ['#FED6A0', '#FBAA6E']
    texture: cloudy
    garnishes: [mint]

- id: coconut-kiss
  name: Coconut Kiss
  sourceId: traditional
  tags: [Modern classic, Creamy, Tropical, Dessert, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pineapple juice, amount: 120, unit: ml }
    - { name: cream of coconut, amount: 30, unit: ml }
    - { name: tart cherry juice, amount: 60, unit: ml }
    - { name: heavy cream, amount: 30, unit: ml }
    - { name: grenadine, amount: 7.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: shredded coconut, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Stir the cream of coconut into the pineapple juice and cherry juice in a shaker until it has no lumps.
    - Add a scoop of crushed ice, then the heavy cream, and shake at once for 15 seconds so that it cannot curdle.
    - Empty the shaker into a hurricane glass and fill up with more ice.
    - Run the grenadine down the inside of the glass and top with the shredded coconut and cherry.
  servingTip: Rich enough to replace dessert after a barbecue, it needs only a straw.
  info: Sour cherry cuts through the coconut and turns it a soft pink. The drink is a regular on German bar menus, where some versions use orange juice in its place.
  illustrationSpec:
    colors: ['#FBE0DA', '#F2A9B0', '#DD4C68']
    texture: creamy
    ice: crushed
    dusting: coconut
    garnishes: [cherry]
    effects: [straw]

- id: safe-sex-on-the-beach
  name: Safe Sex on the Beach
  aliases: [Virgin Sex on the Beach, Cuddles on the Beach]
  sourceId: traditional
  tags: [Zero proof, Fruity, Highball, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: peach nectar, amount: 60, unit: ml }
    - { name: cranberry juice, amount: 90, unit: ml }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Shake the peach nectar, orange juice and lime juice with ice for 8 seconds.
    - Strain into a highball glass packed with fresh ice.
    - Trickle the cranberry juice down the inside of the glass so that it sinks through the gold, and add the orange slice.
  servingTip: Carry it out to the deck unstirred, while the two colors are still apart.
  info: Peach nectar does the work of the schnapps and adds some welcome body. For a drier drink, follow the bars that use grapefruit juice instead of orange.
  illustrationSpec:
    colors: ['#FDBB55', '#F98B4E', '#E8485A']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]
