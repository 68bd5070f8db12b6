- id: bloody-mary
  name: Bloody Mary
  sourceId: iba
  tags: [Savory, Brunch, Classic, Spicy]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: tomato juice, amount: 90, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: Worcestershire sauce, amount: 2, unit: dash }
    - { name: hot sauce, amount: 1, unit: dash }
    - { name: celery salt, amount: 1, unit: dash }
    - { name: black pepper, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: celery, amount: 1, unit: piece, note: 'Leafy stalk, to garnish', isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Mix the celery salt, black pepper, Worcestershire sauce and hot sauce into the lemon juice in a highball glass.
    - Add the vodka and tomato juice, then taste. Cold dulls seasoning, so it should seem slightly too bold.
    - Fill with ice and stir gently for 15 seconds. Shaking would make the tomato thin and foamy.
    - Stand the celery stalk in the glass and add the lemon wedge.
  servingTip: Leave the sauce bottles on the brunch table, so that everyone can adjust their own.
  info: Fernand Petiot, who tended bar in Paris and then at New York's St. Regis, is usually credited with the seasoned version. Worcestershire sauce contains anchovies, which matters to vegetarians and anyone with a fish allergy.
  illustrationSpec:
    colors: ['#E5502F', '#BC2A1C']
    texture: speckled
    ice: cubed
    dusting: pepper
    garnishes: [celery, lemon-wedge]

- id: caesar
  name: Caesar
  aliases: [Bloody Caesar]
  sourceId: traditional
  tags: [Savory, Brunch, Regional, Spicy]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: clam-tomato juice, amount: 180, unit: ml, note: Chilled }
    - { name: Worcestershire sauce, amount: 4, unit: dash }
    - { name: hot sauce, amount: 2, unit: dash }
    - { name: celery salt, unit: to_taste, note: For the rim }
    - { name: lime, amount: 1, unit: piece, note: Wedge }
    - { name: ice, unit: to_taste }
    - { name: celery, amount: 1, unit: piece, note: 'Stalk, to garnish', isOptional: true }
  steps:
    - Rub the lime wedge around the top of a tall glass and twist the rim in a saucer of celery salt.
    - Fill with ice and dash the Worcestershire sauce and hot sauce directly onto the cubes.
    - Add the vodka and clam-tomato juice, and stir until the dark streaks disappear.
    - Garnish with the celery stalk and the same lime wedge.
  servingTip: Add a spicy pickled bean if you have one, and drink it on the dock on a long weekend.
  info: Walter Chell introduced Canada's favorite cocktail in Calgary in 1969. Clam broth makes it thinner and brinier than a Bloody Mary without tasting fishy, so tell guests that it contains shellfish.
  illustrationSpec:
    colors: ['#EE6B45', '#CC3A26']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [celery, lime-wedge]
    effects: [straw]

- id: bloody-maria
  name: Bloody Maria
  sourceId: traditional
  tags: [Savory, Spicy, Brunch]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: tequila, amount: 60, unit: ml }
    - { name: tomato juice, amount: 120, unit: ml, note: Chilled }
    - { name: jalapeño, amount: 2, unit: slice, note: Plus more to garnish }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: Worcestershire sauce, amount: 3, unit: dash }
    - { name: hot sauce, amount: 3, unit: dash, note: Mexican style }
    - { name: chili-lime seasoning, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: cucumber, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dip the rim of a tumbler in the lime juice, then in chili-lime seasoning.
    - Press the jalapeño once or twice in a shaker, leaving out the seeds for less heat. Wash your hands after handling it.
    - Add the tequila, tomato juice, lime juice, Worcestershire sauce, hot sauce, a pinch of the seasoning and ice.
    - Pour back and forth between the shaker and a spare cup five times, then strain into the tumbler over fresh ice.
    - Top with the cucumber and more jalapeño.
  servingTip: Chilaquiles or breakfast tacos are its natural company.
  info: Vodka disappears in tomato juice, but tequila stays earthy and peppery, so the drink tastes like a good salsa. Swap in some mezcal to suggest fire-roasted tomatoes.
  illustrationSpec:
    colors: ['#E2532C', '#B22A18']
    texture: speckled
    ice: cubed
    rim: chili
    garnishes: [green-chili, cucumber]

- id: michelada
  name: Michelada
  sourceId: traditional
  tags: [Savory, Spicy, Low alcohol, Regional, Refreshing]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: lager, amount: 355, unit: ml, note: 'Mexican, very cold' }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: hot sauce, amount: 1, unit: tsp }
    - { name: Worcestershire sauce, amount: 3, unit: dash }
    - { name: soy sauce, amount: 2, unit: dash, note: Or Maggi seasoning }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Smear a little lime juice around the top of a cold pint glass and crust it thickly with chili-lime seasoning.
    - Stir the rest of the juice with the hot sauce, Worcestershire sauce and soy sauce in the bottom.
    - Half fill with ice and add the lager slowly, because the salt makes it foam.
    - Bring the sauces up with one turn of a spoon and add the lime wedge.
  servingTip: Keep any beer that does not fit and add it as you go, over shrimp tostadas.
  info: Recipes change from one Mexican city to the next, and this is the dark, tangy kind with no tomato. For the red style, add a good splash of clam-tomato juice; with only lime and salt, it is usually called a chelada.
  illustrationSpec:
    colors: ['#E8A242', '#B85522']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: shandy
  name: Shandy
  aliases: [Radler, Panaché]
  sourceId: traditional
  tags: [Low alcohol, Refreshing, Citrus, Summer]
  glass: Pint
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: lager, amount: 240, unit: ml, note: Very cold }
    - { name: lemon-lime soda, amount: 240, unit: ml, note: Very cold }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Rinse a pint glass under the cold tap, which helps keep the foam in check, and pour in the lemon-lime soda.
    - When it has stopped hissing, tip the glass and slide the lager down the side.
    - Bring it upright to finish with a finger of foam, and add the lemon wheel. It needs no stirring.
  servingTip: Have it after a bike ride or yard work, with a soft pretzel.
  info: Britain says shandy, France says panaché and Bavaria says Radler, meaning cyclist. All are about half the strength of beer. A wheat beer works well too, but a very hoppy one turns harsh against the lemon.
  illustrationSpec:
    colors: ['#FBE78C', '#F2C545']
    texture: clear
    topping: foam
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: black-velvet
  name: Black Velvet
  sourceId: traditional
  tags: [Sparkling, Classic, Low alcohol]
  glass: Flute
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: stout, amount: 90, unit: ml, note: 'Dry Irish, chilled' }
    - { name: sparkling wine, amount: 90, unit: ml, note: 'Brut Champagne is traditional' }
  steps:
    - Decant the stout into a small pitcher and let it settle for 1 minute, which makes it easier to control.
    - Half fill a flute with the cold sparkling wine and wait for the foam to drop.
    - Add the stout in a trickle over the back of a spoon, pausing whenever the head nears the rim.
  servingTip: Both halves are classic partners for raw oysters, and together they are better still.
  info: London tradition says it was first poured in 1861, in mourning for Prince Albert. The wine lifts the roasted heaviness of the stout, and a dry cava does that as well as Champagne.
  illustrationSpec:
    colors: ['#4A2A16', '#1F120C']
    texture: clear
    topping: foam
    toppingColor: '#EBD9B8'
    effects: [bubbles]

- id: snakebite
  name: Snakebite
  sourceId: traditional
  tags: [Sparkling, Fruity, Regional, Fall]
  glass: Pint
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: lager, amount: 240, unit: ml, note: Chilled }
    - { name: hard cider, amount: 240, unit: ml, note: 'Dry, chilled' }
    - { name: blackcurrant cordial, amount: 15, unit: ml, isOptional: true }
  steps:
    - Pour the hard cider into a pint glass first, as it has almost no head.
    - Angle the glass and add the lager. The mixture may turn hazy, which is normal.
    - For a "snakebite and black," drop the blackcurrant cordial through the foam.
  servingTip: Have it with a ploughman's lunch of cheddar, bread and pickle.
  info: This British student staple is crisper than beer and less sweet than cider. It is no stronger than either, and owes its reputation to how quickly it goes down. American pubs often make it with stout.
  illustrationSpec:
    colors: ['#F6D35E', '#DFA22C']
    texture: cloudy
    topping: foam
    effects: [bubbles]

- id: somaek
  name: Somaek
  sourceId: traditional
  tags: [Regional, Sparkling, Refreshing]
  glass: Small glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: soju, amount: 45, unit: ml, note: Chilled }
    - { name: lager, amount: 105, unit: ml, note: 'Light, very cold' }
  steps:
    - Pour the soju into a small, sturdy beer glass.
    - Add the lager, leaving the top third of the glass empty.
    - Stand one chopstick in the drink and rap it with the other. The vibration sends up a burst of foam that does the mixing.
  servingTip: Make them for the others at the table before your own, between rounds of grilled pork belly.
  info: The name joins soju with maekju, Korean for beer, and three parts to seven is the ratio most often recommended. It tastes smoother and sweeter than the lager alone while being nearly twice as strong.
  illustrationSpec:
    colors: ['#FAE9A0', '#F0CB5A']
    texture: clear
    topping: foam
    effects: [bubbles]

- id: bull-shot
  name: Bull Shot
  aliases: [Bullshot]
  sourceId: traditional
  tags: [Savory, Classic, Brunch]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: beef broth, amount: 90, unit: ml, note: 'Cold, ideally consommé' }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: Worcestershire sauce, amount: 3, unit: dash }
    - { name: hot sauce, amount: 2, unit: dash }
    - { name: black pepper, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Skim every trace of fat from the cold beef broth, since it turns waxy when chilled.
    - Shake the broth, vodka, lemon juice, Worcestershire sauce and hot sauce with ice for 10 seconds.
    - Strain over fresh ice in a rocks glass, grind black pepper on top and add the lemon wedge.
  servingTip: For a winter walk, heat the seasoned broth, add the vodka off the stove and carry it in a thermos.
  info: Detroit's Caucus Club launched this steakhouse drink in the 1950s, using canned soup. It needs a concentrated, well-salted broth, as thin stock from a carton tastes of very little once iced.
  illustrationSpec:
    colors: ['#B0703A', '#6F3A1A']
    texture: clear
    ice: cubed
    dusting: pepper
    garnishes: [lemon-wedge]
