- id: cuba-libre
  name: Cuba Libre
  aliases: [Rum and Coke]
  sourceId: iba
  tags: [Highball, Classic, Sweet]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: white rum, amount: 50, unit: ml }
    - { name: cola, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Fill a highball glass with ice and add the rum and lime juice.
    - Pour the cola down the side of the glass to keep its fizz.
    - Stir once and set the lime wedge on the rim.
  servingTip: Serve it with salted plantain chips or a pressed ham and pork sandwich.
  info: The name was the rallying cry of Cuban independence, and the drink followed American cola to the island around 1900. Lime is what keeps the cola from cloying, so squeeze it fresh.
  illustrationSpec:
    colors: ['#8A4720', '#3A1A0C']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: paloma
  name: Paloma
  sourceId: iba
  tags: [Highball, Classic, Citrus, Refreshing, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 50, unit: ml }
    - { name: grapefruit soda, amount: 100, unit: ml, note: 'Pink, chilled' }
    - { name: lime juice, amount: 5, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Dissolve a pinch of salt in the lime juice and tequila in a highball glass. Added later, it would make the drink foam over.
    - Load the glass with ice and pour in the grapefruit soda.
    - Lift once with a spoon and garnish with the grapefruit wedge.
  servingTip: Drink it with carnitas or fish tacos, where its bitterness clears the fat.
  info: This is one of Mexico's everyday ways to drink tequila, and soda rather than juice is the tradition. Do not skip the salt, which makes the grapefruit taste riper.
  illustrationSpec:
    colors: ['#FCD3C6', '#F59C94']
    texture: cloudy
    ice: cubed
    garnishes: [grapefruit-wedge]
    effects: [bubbles, straw]

- id: fernandito
  name: Fernandito
  aliases: [Fernet con Coca, Fernet and Coke]
  sourceId: iba
  tags: [Highball, Bitter, Regional, Herbal]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: fernet, amount: 50, unit: ml }
    - { name: cola, amount: 150, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Pour the fernet over a few large pieces of ice in a tumbler.
    - Tilt the glass and add the cola slowly, as you would a beer, because it foams a great deal.
    - Straighten the glass for the last splash, so that a thick tan head rises to the rim.
  servingTip: Pass it around while the meat is on the grill, as at an Argentine asado.
  info: Córdoba is the heartland of Argentina's favorite mixed drink. It is minty, medicinal and bittersweet, and it often takes a second try to like. Full-sugar cola is needed to balance it.
  illustrationSpec:
    colors: ['#4E2A14', '#1F0F07']
    texture: clear
    ice: cubed
    topping: foam
    toppingColor: '#D2AE7C'
    effects: [bubbles]

- id: long-island-iced-tea
  name: Long Island Iced Tea
  aliases: [Long Island Ice Tea]
  sourceId: iba
  tags: [Highball, Classic, Citrus]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 15, unit: ml }
    - { name: tequila, amount: 15, unit: ml }
    - { name: white rum, amount: 15, unit: ml }
    - { name: gin, amount: 15, unit: ml }
    - { name: Cointreau, amount: 15, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 20, unit: ml }
    - { name: cola, amount: 45, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Line up the vodka, tequila, rum, gin and Cointreau and measure each into a Collins glass, setting the bottles aside as you go.
    - Add the lemon juice and simple syrup, fill with ice and stir for 15 seconds.
    - Top with the cola, which should turn it the color of weak tea, and add the lemon slice.
  servingTip: Count each glass as nearly two drinks and serve it with something filling, such as burgers.
  info: There is no tea in it, but lemon, orange and a little cola make a convincing imitation. Its rough reputation comes from free pouring and sour mix; measured carefully, it is a balanced long sour.
  illustrationSpec:
    colors: ['#A65E28', '#E0AE5E']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles, straw]

- id: gin-and-tonic
  name: Gin and Tonic
  aliases: [G&T, Gin Tonic]
  sourceId: traditional
  tags: [Highball, Classic, Bitter, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: tonic water, amount: 120, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Stack ice all the way to the rim of a highball glass, since a full glass melts more slowly than a few cubes.
    - Add the gin, then open the tonic water and pour it gently from close to the ice.
    - Give the lime wedge a light squeeze, drop it in and nudge the ice once to mix.
  servingTip: Six o'clock and a bowl of salted peanuts are all the occasion it needs.
  info: The pairing took hold among the British in nineteenth-century India. Most of the glass is tonic, so buy small bottles or cans and open a new one each time.
  illustrationSpec:
    colors: ['#F3FAF8', '#DCEFEA']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: vodka-soda
  name: Vodka Soda
  sourceId: traditional
  tags: [Highball, Refreshing, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: soda water, amount: 135, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to squeeze', isOptional: true }
  steps:
    - Wipe the lemon wedge around the rim of a highball glass and fill the glass with ice.
    - Add the vodka and stir it with the ice for 10 seconds, because warm spirit flattens bubbles.
    - Pour in the soda water and squeeze the wedge over the top.
  servingTip: It clashes with nothing, which makes it a safe choice beside spicy or vinegary food.
  info: With no sugar and little flavor, it succeeds on cold and carbonation alone. Club soda contains mineral salts and tastes slightly fuller than seltzer.
  illustrationSpec:
    colors: ['#F5FAFD', '#DFEDF5']
    texture: clear
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [bubbles]

- id: vodka-tonic
  name: Vodka Tonic
  sourceId: traditional
  tags: [Highball, Bitter, Refreshing]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: tonic water, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Layer ice in a tumbler, trapping the lime wheels against the glass as you go.
    - Pour the vodka and lime juice over it.
    - Add the tonic water in a steady stream and let the bubbles do the mixing.
  servingTip: Hand it out as guests arrive, with shrimp cocktail or cucumber and dip.
  info: Without gin's botanicals, tonic's own sweetness is more obvious, and the lime juice is there to check it. Replacing half the tonic with soda water makes the drier drink that bartenders call a Sonic.
  illustrationSpec:
    colors: ['#F5FAF0', '#E0EFD6']
    texture: clear
    ice: cubed
    inclusions: [lime]
    effects: [bubbles, straw]

- id: whisky-highball
  name: Whisky Highball
  aliases: [Whiskey Highball, Scotch and Soda, Japanese Highball]
  sourceId: traditional
  tags: [Highball, Classic, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: whisky, amount: 45, unit: ml, note: Japanese or blended Scotch }
    - { name: soda water, amount: 135, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Spin ice in a highball glass for 15 seconds, until the outside fogs, and pour off the melt.
    - Add the whisky, stir for 10 seconds and top up the ice.
    - Pour the soda water into a gap between the cubes, so that it hits as little ice as possible.
    - Slide a spoon underneath and lift once, then add the lemon twist.
  servingTip: Drink it through a meal of yakitori or fried chicken, the way you would a beer.
  info: Japanese bars turned the old Scotch and soda into a careful ritual, with every step meant to save the bubbles. Stretching whisky this far brings out fruit and flower notes that its strength normally hides.
  illustrationSpec:
    colors: ['#FAEBBB', '#EDCB78']
    texture: clear
    ice: cubed
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: whiskey-and-cola
  name: Whiskey and Cola
  aliases: [Jack and Coke, Whiskey and Coke]
  sourceId: traditional
  tags: [Highball, Classic, Sweet]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: whiskey, amount: 45, unit: ml, note: Tennessee or bourbon }
    - { name: cola, amount: 135, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: aromatic bitters, amount: 2, unit: dash, note: For a drier finish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Splash the whiskey and the bitters, if using, over a tumbler of ice.
    - Add half the cola, wait for the foam to fall and add the rest.
    - Hook the lemon wedge on the rim, to be squeezed in if the drink starts to taste syrupy.
  servingTip: It is made for ribs, wings and watching the game.
  info: American whiskey and cola share vanilla and caramel flavors, which is why they merge so easily. Smoky Scotch is a more divisive match, and diet cola makes any whiskey taste sharper.
  illustrationSpec:
    colors: ['#7E3C18', '#32150A']
    texture: clear
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [bubbles]

- id: seven-and-seven
  name: Seven and Seven
  aliases: [7 and 7]
  sourceId: traditional
  tags: [Highball, Sweet, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: whiskey, amount: 45, unit: ml, note: A light American or Canadian blend }
    - { name: lemon-lime soda, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Measure the whiskey into a highball glass and bury it in ice.
    - Top with the lemon-lime soda and stir just until the color is an even pale gold.
    - Pinch in the lime wedge for the acidity that the soda lacks.
  servingTip: Keep the snacks just as simple, with pretzels and onion dip.
  info: The sevens are Seagram's 7 Crown and 7UP, a bar call that peaked in the 1970s. A mild blend is the point, as the drink should taste like citrus soda with a little vanilla behind it.
  illustrationSpec:
    colors: ['#FAF0C8', '#EFD68C']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles, straw]

- id: ranch-water
  name: Ranch Water
  sourceId: traditional
  tags: [Highball, Refreshing, Regional, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: tequila, amount: 45, unit: ml, note: Blanco }
    - { name: sparkling mineral water, amount: 180, unit: ml, note: Very cold }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the tequila and lime juice in a tall glass with as much ice as it holds.
    - Pour in the mineral water briskly enough to churn everything together.
    - Add the lime wedge and drink while the bubbles still sting.
  servingTip: Leave the open bottle of mineral water beside the glass and keep topping up as you drink.
  info: West Texas drinks this unsweetened cooler through its long summers, nearly always with Topo Chico. Any hard-fizzing, slightly salty mineral water does the job.
  illustrationSpec:
    colors: ['#F4F9E8', '#DEEDC4']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: batanga
  name: Batanga
  sourceId: traditional
  tags: [Highball, Regional, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 60, unit: ml, note: Blanco }
    - { name: cola, amount: 120, unit: ml, note: Made with cane sugar if possible }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: coarse salt, unit: to_taste, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Wet the rim of a tall glass with a little of the lime juice and press it into the salt.
    - Add the rest of the juice, fill with ice and pour in the tequila and cola.
    - Stir carefully with the knife that cut the lime, as custom demands, then take it out and add the lime wedge.
  servingTip: Make guacamole at the same time, and use the same knife for both.
  info: Don Javier Delgado Corona served it for decades at La Capilla, his cantina in the town of Tequila. Salt and peppery agave make the cola taste earthy instead of sugary.
  illustrationSpec:
    colors: ['#96552A', '#45200E']
    texture: clear
    ice: cubed
    rim: salt
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: cantarito
  name: Cantarito
  sourceId: traditional
  tags: [Highball, Citrus, Regional, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: tequila, amount: 60, unit: ml }
    - { name: grapefruit soda, amount: 90, unit: ml, note: Chilled }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: grapefruit juice, amount: 30, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Run the orange slice around the rim of a tumbler and coat the wet edge in chili-lime seasoning.
    - Fill with ice, sprinkle on a pinch of salt and add the orange juice, grapefruit juice and lime juice, pulp and all.
    - Pour in the tequila, then the grapefruit soda, and stir from the bottom.
    - Wedge the orange slice in at the top.
  servingTip: If you have the traditional clay cup, make sure it is lead-free and soak it in cold water first.
  info: Roadside stands in Jalisco sell this juicier relative of the Paloma in the little clay jugs it is named for. Squeeze all three fruits on the spot, since their freshness is the whole difference.
  illustrationSpec:
    colors: ['#FDD08A', '#F89B5A']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [orange-wheel]
    effects: [bubbles, straw]

- id: pimms-cup
  name: Pimm's Cup
  aliases: [Pimm's and Lemonade]
  sourceId: traditional
  tags: [Highball, Low alcohol, Classic, Fruity, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: Pimm's No. 1, amount: 60, unit: ml }
    - { name: lemon-lime soda, amount: 150, unit: ml, note: Chilled }
    - { name: cucumber, amount: 3, unit: slice }
    - { name: strawberries, amount: 25, unit: g, note: Sliced }
    - { name: orange, amount: 1, unit: slice, note: Halved }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Cover the cucumber, strawberries and orange with the Pimm's in a tall glass and let them soak for 5 minutes.
    - Add ice, pulling some of the fruit up between the cubes with a spoon.
    - Top with the lemon-lime soda and plant the mint in the middle.
  servingTip: Provide a long spoon or pick, because everyone wants the fruit at the end.
  info: The drink of Wimbledon and English garden parties is built on a gin liqueur that tastes of bitter orange and spice. British recipes say lemonade and mean the clear, fizzy kind; ginger ale is a good alternative.
  illustrationSpec:
    colors: ['#E59A55', '#BE542B']
    texture: clear
    ice: cubed
    garnishes: [mint, cucumber]
    inclusions: [strawberry, cucumber, orange]
    effects: [bubbles, straw]

- id: porto-tonico
  name: Porto Tónico
  aliases: [White Port and Tonic]
  sourceId: traditional
  tags: [Highball, Low alcohol, Aperitif, Regional]
  glass: Wine glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: white port, amount: 60, unit: ml, note: Dry }
    - { name: tonic water, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Squeeze the orange twist into an empty wine glass so that the oil coats the bowl, and leave it there.
    - Fill with ice, add the white port and swirl to chill it.
    - Lengthen with the tonic water and add the mint.
  servingTip: In the Douro Valley it arrives before lunch with warm salted almonds.
  info: Porto's summer aperitif is rounder than a gin and tonic, with pear and nut flavors and a good deal less alcohol. Look for "dry" or "extra dry" on the label, and refrigerate the bottle after opening.
  illustrationSpec:
    colors: ['#FBF3CB', '#F0DC92']
    texture: clear
    ice: cubed
    garnishes: [mint, orange-twist]
    effects: [bubbles]

- id: rebujito
  name: Rebujito
  sourceId: traditional
  tags: [Highball, Low alcohol, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: fino sherry, amount: 75, unit: ml, note: 'Or manzanilla, chilled' }
    - { name: lemon-lime soda, amount: 135, unit: ml, note: Chilled }
    - { name: mint, amount: 2, unit: piece, note: Sprigs }
    - { name: ice, unit: to_taste }
  steps:
    - Roll half the mint between your fingers, drop it into a highball glass and weigh it down with ice.
    - Pour in the sherry, followed by the lemon-lime soda.
    - Stir briefly and top with the rest of the mint.
  servingTip: Scale it up in a pitcher and pour into small glasses, with fried fish or Spanish tortilla.
  info: Seville's April Fair runs on this, as it is light enough to drink through a hot afternoon. The salty, bone-dry sherry cancels the soda's sweetness, so a cream sherry will not work.
  illustrationSpec:
    colors: ['#F9F9DF', '#ECEDB4']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [mint]
    effects: [bubbles]

- id: kalimotxo
  name: Kalimotxo
  aliases: [Calimocho]
  sourceId: traditional
  tags: [Highball, Low alcohol, Regional, Sweet]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: red wine, amount: 120, unit: ml, note: Young and dry }
    - { name: cola, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Heap a wide tumbler with ice and pour the red wine over it.
    - Add the cola a little at a time, letting the purple foam settle between pours.
    - Push the lemon slice under the surface with a spoon, which is all the mixing it needs.
  servingTip: Take it outdoors with chorizo sandwiches or a slice of pizza.
  info: Pronounced kah-lee-MO-cho, this Basque festival staple tastes like a quick sangria with a note of cherry. Cheap or day-old wine is correct, since the cola smooths rough tannins and would bury anything fine.
  illustrationSpec:
    colors: ['#7C2233', '#3B0E18']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: lemon-chuhai
  name: Lemon Chūhai
  aliases: [Japanese Lemon Sour, Chu-Hi]
  sourceId: traditional
  tags: [Highball, Citrus, Regional, Low alcohol]
  glass: Glass mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: shochu, amount: 60, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 150, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
    - { name: simple syrup, amount: 7.5, unit: ml, note: To soften, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Stir the shochu, lemon juice and simple syrup with ice in a chilled glass mug for 10 seconds.
    - Add the soda water and raise the ice once with the spoon.
    - Squeeze the lemon wedge with its skin facing down, so that the oil goes in too, and add it to the mug.
  servingTip: Treat it as an izakaya would and keep the gyoza and grilled skewers coming.
  info: The name is short for shochu highball. A neutral or barley shochu lets the lemon shine, whereas the sweet potato kind is too earthy. Homemade is much drier than the canned versions.
  illustrationSpec:
    colors: ['#FCFBE4', '#F4F0B6']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [bubbles]

- id: lynchburg-lemonade
  name: Lynchburg Lemonade
  sourceId: traditional
  tags: [Highball, Citrus, Summer]
  glass: Jar
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Tennessee whiskey, amount: 45, unit: ml }
    - { name: triple sec, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: lemon-lime soda, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Put the whiskey, triple sec and lemon juice in a jar with ice, screw on the lid and shake for 8 seconds.
    - Open the jar, add more ice and slide the lemon wheels down the side.
    - Fill with the lemon-lime soda and serve in the same jar.
  servingTip: Pack the lidded jars in a cooler for a cookout and add the soda when you get there.
  info: It is named for the Tennessee town where Jack Daniel's is made. The soda and liqueur bring plenty of sugar, so straight lemon juice works better than the sour mix often used.
  illustrationSpec:
    colors: ['#FBEDB0', '#F1CF6A']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]
    effects: [bubbles, straw]

- id: blue-lagoon
  name: Blue Lagoon
  sourceId: traditional
  tags: [Highball, Citrus, Sweet, Summer]
  glass: Hurricane
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 30, unit: ml }
    - { name: blue curaçao, amount: 30, unit: ml }
    - { name: lemon-lime soda, amount: 120, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the vodka, blue curaçao and lemon juice in the bottom of a hurricane glass, then fill it with ice.
    - Add the lemon-lime soda slowly, so that the blue fades from deep to pale toward the top.
    - Pin the cherry to the lemon wheel and set them on the rim.
  servingTip: Carry it to the poolside with a straw, and stir before drinking.
  info: Blue curaçao is simply orange liqueur with coloring, so this tastes like a sparkling citrus lemonade. Keep the mixers clear or pale, because orange juice turns it green.
  illustrationSpec:
    colors: ['#8FE0F5', '#1A9BE0']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel, cherry]
    effects: [bubbles, straw]

- id: dirty-shirley
  name: Dirty Shirley
  sourceId: traditional
  tags: [Highball, Sweet, Fruity]
  glass: Collins
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lemon-lime soda, amount: 150, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Build the vodka, lime juice and lemon-lime soda over ice in a Collins glass.
    - Drizzle in the grenadine and watch it wind down through the cubes.
    - Pile the cherries on top and stir until pink just before drinking.
  servingTip: If children are having Shirley Temples nearby, use clearly different glasses, because the two look identical.
  info: This is the childhood restaurant treat with vodka added. Fresh lime is not in the original, but it keeps an adult interested to the bottom of the glass.
  illustrationSpec:
    colors: ['#FBB4BA', '#E42F4A']
    texture: clear
    ice: cubed
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: tokyo-iced-tea
  name: Tokyo Iced Tea
  aliases: [Tokyo Tea]
  sourceId: traditional
  tags: [Highball, Fruity, Sweet]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: melon liqueur, amount: 30, unit: ml }
    - { name: vodka, amount: 15, unit: ml }
    - { name: gin, amount: 15, unit: ml }
    - { name: white rum, amount: 15, unit: ml }
    - { name: blanco tequila, amount: 15, unit: ml }
    - { name: triple sec, amount: 7.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: lemon-lime soda, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the vodka, gin, rum and tequila into a shaker. All four must be clear, or the green turns olive.
    - Add the melon liqueur, triple sec and lemon juice, and shake with ice for 8 seconds.
    - Strain into a Collins glass of fresh ice, top with the lemon-lime soda and crown with the cherry.
  servingTip: Make one last the evening, with a glass of water and a plate of fried dumplings.
  info: Japanese melon liqueur and clear soda replace the syrup and cola of a Long Island. It tastes like honeydew candy while holding about two drinks' worth of alcohol.
  illustrationSpec:
    colors: ['#CFF28A', '#6FD142']
    texture: cloudy
    ice: cubed
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: vermut-preparado
  name: Vermut Preparado
  aliases: [Marianito]
  sourceId: traditional
  tags: [Aperitif, Regional, Bitter, Herbal]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: sweet vermouth, amount: 90, unit: ml, note: Spanish if possible }
    - { name: gin, amount: 7.5, unit: ml }
    - { name: Campari, amount: 7.5, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: green olive, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Season a few big pieces of ice in a rocks glass with the gin, Campari and bitters.
    - Pour the vermouth over them and stir for 15 seconds.
    - Squeeze in a few drops from the orange wedge, then add it along with the olive on a pick.
  servingTip: The hour for it is just before Sunday lunch, with anchovy skewers, canned mussels and potato chips.
  info: Bars in Bilbao each have their own way of doctoring red vermouth, and a small glass of it is called a marianito. It has a Negroni's ingredients with the wine firmly in charge.
  illustrationSpec:
    colors: ['#B9502E', '#762217']
    texture: clear
    ice: cubed
    garnishes: [olive, orange-wedge]

- id: lonkero
  name: Lonkero
  aliases: [Finnish Long Drink]
  sourceId: traditional
  tags: [Highball, Regional, Citrus, Refreshing]
  glass: Collins
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: gin, amount: 37.5, unit: ml }
    - { name: grapefruit soda, amount: 180, unit: ml, note: 'Cloudy white, chilled' }
    - { name: soda water, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the gin into a cold, tall glass and half fill it with ice.
    - Add the grapefruit soda, then the soda water, which trims the sweetness.
    - Turn it over once with a long spoon and twist the grapefruit peel on top.
  servingTip: Finns reach for it on the porch once the sauna is over, with a grilled sausage.
  info: It was created ready-mixed for the 1952 Helsinki Olympics, so that bars could serve the crowds quickly. Keep the gin modest, as it should be hazy, tart and about as strong as beer.
  illustrationSpec:
    colors: ['#F3F6EE', '#DCE5DA']
    texture: cloudy
    ice: cubed
    garnishes: [grapefruit-twist]
    effects: [bubbles]

- id: mauresque
  name: Mauresque
  sourceId: traditional
  tags: [Highball, Aperitif, Regional, Nutty, Herbal]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: pastis, amount: 30, unit: ml }
    - { name: orgeat, amount: 2, unit: tsp }
    - { name: water, amount: 150, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
  steps:
    - Swirl the pastis and orgeat together in a tall glass.
    - Pour in the water in a thin stream and watch the drink turn from clear amber to milky white.
    - Add the ice last. Put in first, it can make the anise oil separate into flakes.
  servingTip: Set a carafe of cold water on the table for topping up, with tapenade on toast.
  info: In the cafés of Provence, almond syrup is a usual way to soften the licorice edge of pastis. With grenadine instead it is a Tomate, and with mint syrup a Perroquet, both handy for guests who avoid nuts.
  illustrationSpec:
    colors: ['#FBF8E2', '#F0E9BC']
    texture: creamy
    ice: cubed

- id: cyprus-brandy-sour
  name: Cyprus Brandy Sour
  sourceId: traditional
  tags: [Highball, Sour, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: brandy, amount: 60, unit: ml, note: A mild one }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: soda water, amount: 90, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: Angostura bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: sugar, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dampen the lip of a highball glass with the lemon slice and frost it with sugar.
    - Dash the bitters into the bottom, then mix in the brandy, lemon juice and simple syrup.
    - Fill with ice, top with the soda water and stir gently before adding the slice.
  servingTip: Grilled halloumi and a spread of meze make it an evening.
  info: The unofficial national cocktail of Cyprus comes from the hill resort of Platres, and it looks just like iced tea. Islanders use a soft local brandy and bottled lemon squash, for which juice and syrup stand in here.
  illustrationSpec:
    colors: ['#F2CB85', '#D98F43']
    texture: cloudy
    ice: cubed
    rim: sugar
    garnishes: [lemon-wheel]
    effects: [bubbles, straw]
