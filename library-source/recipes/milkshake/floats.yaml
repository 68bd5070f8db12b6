- id: root-beer-float
  name: Root Beer Float
  sourceId: traditional
  tags: [Float, Classic, Sparkling, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 13
  ingredients:
    - { name: root beer, amount: 240, unit: ml, note: Very cold }
    - { name: vanilla ice cream, amount: 130, unit: g, note: Frozen hard }
  steps:
    - Frost a heavy glass mug in the freezer for 10 minutes.
    - Drop in the ice cream in firm, round scoops.
    - Tilt the mug and pour the root beer slowly down the side, stopping when the foam nears the rim.
    - Wait 30 seconds for the head to settle, then add the rest.
  servingTip: Stand it on a saucer to catch the overflow, with both a straw and a long spoon.
  info: Ice cream knocks the gas out of soda and then traps it in a lasting foam. When everything is cold enough, a thin crust of frozen root beer forms on the scoops.
  illustrationSpec:
    colors: ['#C89C6C', '#6A3618', '#3E1C0C']
    texture: cloudy
    topping: ice-cream
    effects: [bubbles, straw]

- id: cola-float
  name: Cola Float
  aliases: [Coke Float]
  sourceId: traditional
  tags: [Float, Classic, Sparkling]
  glass: Pint
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cola, amount: 270, unit: ml, note: Well chilled }
    - { name: vanilla ice cream, amount: 100, unit: g }
    - { name: cherry syrup, amount: 2, unit: tsp, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the cherry syrup in a pint glass and add most of the cola, leaving the top third empty.
    - Lower the ice cream in on a spoon. Going in second, it raises less foam and leaves more fizz.
    - Splash the last of the cola over the scoop to make a collar of froth, and add the cherry.
  servingTip: Let it melt for a couple of minutes while you cut the pizza, until the cola turns creamy.
  info: Cola is much more acidic than root beer, so this float is brighter and less candy-sweet. In Brazil and several other Latin American countries it is called a vaca preta or vaca negra, a black cow.
  illustrationSpec:
    colors: ['#B88A5E', '#4E2412', '#2C1208']
    texture: clear
    topping: ice-cream
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: boston-cooler
  name: Boston Cooler
  sourceId: traditional
  tags: [Float, Regional, Sparkling, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: ginger ale, amount: 240, unit: ml, note: 'Cold, Vernors if possible' }
    - { name: vanilla ice cream, amount: 165, unit: g, note: Softened }
  steps:
    - Pour a third of the ginger ale over the ice cream in the blender and let the fizz die down, so that it cannot lift the lid.
    - Blend on low for 10 seconds, until smooth.
    - Pour into a pint glass and gently stir in the remaining ginger ale to bring the sparkle back.
  servingTip: A Coney dog with chili, mustard and onions is the hometown pairing.
  info: Despite its name this comes from Detroit, and unlike other floats it is blended. Locals insist on Vernors, a golden ginger ale with a vanilla note; with a dry ginger ale, a splash of cream soda gets you closer.
  illustrationSpec:
    colors: ['#FBF0D0', '#EED79A']
    texture: creamy
    topping: foam
    effects: [bubbles, straw]

- id: purple-cow
  name: Purple Cow
  sourceId: traditional
  tags: [Float, Fruity, Sparkling, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: grape soda, amount: 150, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 100, unit: g }
    - { name: grape juice, amount: 60, unit: ml, note: 'Concord, cold' }
  steps:
    - Mash a spoonful of the ice cream with the grape juice in the glass until it turns lavender.
    - Pour in the grape soda, leaving two fingers of room.
    - Float the rest of the ice cream on top and watch the purple foam climb around it.
  servingTip: Small children can make this one themselves, preferably outdoors and in old clothes.
  info: It shares its name with Gelett Burgess's nonsense rhyme of 1895. Some families make it with soda and some with juice, and using both gives you fizz along with the taste of real grapes.
  illustrationSpec:
    colors: ['#CDA8DE', '#7E44A6', '#562580']
    texture: cloudy
    topping: ice-cream
    effects: [bubbles, straw]

- id: chocolate-ice-cream-soda
  name: Chocolate Ice Cream Soda
  sourceId: traditional
  tags: [Float, Chocolate, Classic, Sparkling, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chocolate syrup, amount: 45, unit: ml }
    - { name: chocolate ice cream, amount: 130, unit: g }
    - { name: soda water, amount: 210, unit: ml, note: Very cold }
    - { name: half-and-half, amount: 30, unit: ml }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - In a tall glass, work the syrup, half-and-half and a small spoonful of the ice cream into a smooth paste.
    - Add two thirds of the soda water in a hard stream, stirring fast to raise a head.
    - Press the remaining ice cream onto the rim as one big scoop, so that it only just touches the drink.
    - Trickle in the rest of the soda and top with the cherry.
  servingTip: Take a little ice cream on the spoon and dip it through the foam for each bite.
  info: An ice cream soda is built from syrup and plain seltzer, which makes it drier and livelier than a float made with bottled pop. Open a new bottle, or use a siphon if you own one.
  illustrationSpec:
    colors: ['#D8BC9E', '#8E5E3E', '#5E361E']
    texture: cloudy
    topping: ice-cream
    toppingColor: '#7E5034'
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: strawberry-ice-cream-soda
  name: Strawberry Ice Cream Soda
  sourceId: traditional
  tags: [Float, Berry, Classic, Sparkling, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: strawberries, amount: 60, unit: g, note: 'Hulled, plus a whole one to garnish' }
    - { name: strawberry ice cream, amount: 130, unit: g }
    - { name: soda water, amount: 180, unit: ml, note: Very cold }
    - { name: strawberry syrup, amount: 30, unit: ml }
    - { name: heavy cream, amount: 15, unit: ml }
  steps:
    - Crush the hulled strawberries with the syrup in the bottom of the glass until no piece is bigger than a pea.
    - Stir in the cream, then half of the soda water.
    - Slip in the ice cream and add the remaining soda until pink foam domes above the rim.
    - Garnish with the whole berry.
  servingTip: It is lighter than a shake, so it suits a hot afternoon with a plate of tea sandwiches.
  info: Old fountains kept crocks of crushed fruit beside the syrup pumps for sodas like this one. Heavy cream is used because milk is more apt to curdle against the acid of the berries.
  illustrationSpec:
    colors: ['#FCD4DA', '#F68A9E', '#E4506C']
    texture: cloudy
    topping: ice-cream
    toppingColor: '#F9BEC8'
    garnishes: [strawberry]
    effects: [bubbles, straw]

- id: melon-cream-soda
  name: Melon Cream Soda
  sourceId: traditional
  tags: [Float, Regional, Sparkling, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: melon syrup, amount: 45, unit: ml }
    - { name: soda water, amount: 180, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 65, unit: g }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Fill a footed glass almost to the top with ice and pour the melon syrup over it.
    - Add the soda water, stopping just below the highest cubes, and stir once from the bottom.
    - Rest a very round scoop of ice cream on the cubes, and set the cherry beside it.
  servingTip: Serve it on a paper doily, with fluffy pancakes or a plate of ketchup spaghetti.
  info: This emerald float is the emblem of the kissaten, Japan's old-fashioned coffee shop. The ice is a platform that holds the scoop out of the soda, so the green stays clear.
  illustrationSpec:
    colors: ['#7EE08A', '#1FB552']
    texture: clear
    ice: cubed
    topping: ice-cream
    garnishes: [cherry]
    effects: [bubbles, straw]

- id: lime-spider
  name: Lime Spider
  sourceId: traditional
  tags: [Float, Citrus, Regional, Sparkling, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: lime cordial, amount: 22.5, unit: ml }
    - { name: lemon-lime soda, amount: 210, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 100, unit: g }
    - { name: food coloring, unit: to_taste, note: Green, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pour the cordial into a tall glass, adding a drop of green coloring if yours is the pale kind.
    - Put the ice cream in next.
    - Aim the soda right at the scoop, in several short pours, to make as much froth as the glass can hold.
    - Add the lime wheel and serve while it is still crackling.
  servingTip: At a children's party it goes with fairy bread and sausage rolls.
  info: Australians and New Zealanders call any float a spider, and lurid green lime is the milk bar classic. Their recipes ask for lemonade, which there means clear lemon-lime soda.
  illustrationSpec:
    colors: ['#E8F8CC', '#B2E270', '#86CE42']
    texture: cloudy
    topping: ice-cream
    garnishes: [lime-wheel]
    effects: [bubbles, straw]

- id: pineapple-whip-float
  name: Pineapple Whip Float
  aliases: [Dole Whip Float]
  sourceId: traditional
  tags: [Float, Tropical, Frozen, Summer, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: pineapple, amount: 280, unit: g, note: Frozen chunks }
    - { name: pineapple juice, amount: 300, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Grind the frozen pineapple and sugar in a food processor until it looks like snow.
    - Add the ice cream, lemon juice and a splash of the pineapple juice and process for 1 minute, until smooth and stiff.
    - Scrape it into a piping bag with a large star tip and freeze for 20 minutes.
    - Divide the remaining juice between tumblers, pipe a tall spiral into each and add a cherry.
  servingTip: Add a paper umbrella, and eat it right away, since the whip turns hard and bitter if it is stored.
  info: People line up for this outside the Tiki Room at Disneyland. The park's soft serve has no dairy, and a coconut-based vanilla ice cream will make yours the same.
  illustrationSpec:
    colors: ['#FFE878', '#F9CE34']
    texture: cloudy
    topping: whipped-cream
    toppingColor: '#FFF0A6'
    garnishes: [cherry]
    effects: [straw]

- id: orange-sherbet-freeze
  name: Orange Sherbet Freeze
  sourceId: traditional
  tags: [Float, Citrus, Refreshing, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orange sherbet, amount: 200, unit: g }
    - { name: orange juice, amount: 75, unit: ml, note: Cold }
    - { name: soda water, amount: 90, unit: ml, note: Cold }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Blend two thirds of the sherbet with the orange and lemon juices for 10 seconds. It melts faster than ice cream, so be brief.
    - Pour into a tall glass and fold in the soda water with a long spoon.
    - Float the remaining sherbet on top and add the orange wedge.
  servingTip: Choose it with a tuna melt or a chili dog, when a milkshake would be too much.
  info: On a fountain menu, a freeze is sherbet whipped with soda water, tangy and slushy with hardly any cream. Lime sherbet makes the other classic version.
  illustrationSpec:
    colors: ['#FFCE8A', '#FFA23E']
    texture: frozen
    topping: ice-cream
    toppingColor: '#FFB866'
    garnishes: [orange-wedge]
    effects: [bubbles, straw]

- id: hot-chocolate-float
  name: Hot Chocolate Float
  sourceId: traditional
  tags: [Float, Hot, Chocolate, Winter, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: dark chocolate, amount: 35, unit: g, note: Finely chopped }
    - { name: milk, amount: 210, unit: ml }
    - { name: vanilla ice cream, amount: 65, unit: g }
    - { name: cocoa powder, amount: 2, unit: tsp, note: Plus a little for dusting }
  steps:
    - Pack the ice cream into a tight ball and harden it on a saucer in the freezer for 20 minutes.
    - Whisk the milk and cocoa over medium heat until steaming, at about 75°C (165°F).
    - Take it off the heat, whisk in the chocolate until glossy and pour into a heatproof mug, leaving plenty of room.
    - Lower in the ice cream with a spoon, so that nothing hot splashes, and dust it with cocoa.
  servingTip: Sip it from the rim, so that the hot chocolate reaches you through the cold melting cream.
  info: The chocolate is made without sugar because the scoop sweetens it as it melts. You have about three minutes of hot and cold together, so add the ice cream at the table.
  illustrationSpec:
    colors: ['#A67856', '#5A321E']
    texture: creamy
    topping: ice-cream
    dusting: cocoa
    effects: [steam]

- id: coffee-jelly-float
  name: Coffee Jelly Float
  sourceId: traditional
  tags: [Float, Regional, Dessert, Make ahead]
  glass: Can glass
  servings: 2
  prepMinutes: 195
  ingredients:
    - { name: coffee, amount: 420, unit: ml, note: Strong and hot }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: gelatin, amount: 5, unit: g, note: Powdered }
    - { name: milk, amount: 150, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: water, amount: 30, unit: ml, note: Cold }
  steps:
    - Sprinkle the gelatin over the water and let it swell for 5 minutes. Meanwhile, sweeten the hot coffee with the sugar.
    - Dissolve the gelatin in two thirds of the coffee and pour it into a shallow dish.
    - Refrigerate the dish and the remaining coffee for 3 hours, until the jelly has set.
    - Cut the jelly into small cubes and slide them into glasses, then add the cold coffee and the milk.
    - Top each with a scoop of the ice cream.
  servingTip: Provide a parfait spoon and try to get jelly and ice cream in every mouthful.
  info: Coffee jelly is a summer staple of Japanese cafés, kept fairly bitter to contrast with the sweet things poured over it. A dark roast holds its flavor best once it is cold and set.
  illustrationSpec:
    colors: ['#E2C8A4', '#B08254', '#6A4022']
    texture: creamy
    topping: ice-cream
    inclusions: [jelly]
    effects: [straw]
